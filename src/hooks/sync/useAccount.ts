import { useState } from "react";

import type { Account } from "../../api/generated";
import { useAppSelector } from "../../store/hooks";
import { selectAccount } from "../../store/sessionSlice";

/** Returns the signed-in user's account. A screen that is closing after sign-out keeps its first. */
export function useAccount(): Account {
  const currentAccount = useAppSelector(selectAccount);
  const [initialAccount] = useState(currentAccount);
  const account = currentAccount ?? initialAccount;
  if (!account) throw new Error('useAccount requires the session phase "signed_in".');
  return account;
}
