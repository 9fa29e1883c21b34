import { useEffect, useState } from "react";
import { useWatch } from "react-hook-form";

import type { DuplicateCheckInput } from "../../api/generated";
import { parsePhone, parseRegistrationNumber } from "../../utils/inputParsers";
import type { LeadFormValues } from "../../utils/leads/leadForm";
import { useDuplicateLeadCheck } from "../sync/useDuplicateLeadCheck";
import { useIsOnline } from "../sync/useIsOnline";
import { useDebouncedValue } from "../useDebouncedValue";
import type { LeadForm } from "./useLeadForm";

function parseCheckInput(values: LeadFormValues): DuplicateCheckInput | null {
  const customerPhone = parsePhone(values.customerPhone);
  const regNumber = parseRegistrationNumber(values.regNumber);
  return customerPhone && regNumber ? { customerPhone, regNumber } : null;
}

/** Runs the 30-day duplicate check while `form` is being filled in, so that saving never waits. */
export function useIsDuplicateLead(form: LeadForm, isEnabled: boolean): boolean {
  const checkDuplicate = useDuplicateLeadCheck();
  const isOnline = useIsOnline();
  const input = useWatch({ control: form.control, compute: parseCheckInput });
  const debouncedInput = useDebouncedValue(input);
  const [duplicateInput, setDuplicateInput] = useState<DuplicateCheckInput | null>(null);

  // Offline, only the user's own leads are checked, so a reconnection repeats the check.
  useEffect(() => {
    if (!isEnabled || !debouncedInput) return;
    let isCurrent = true;
    void checkDuplicate(debouncedInput).then((isDuplicate) => {
      if (isCurrent && isDuplicate) setDuplicateInput(debouncedInput);
    });
    return () => {
      isCurrent = false;
    };
  }, [checkDuplicate, debouncedInput, isEnabled, isOnline]);

  return input !== null && input === duplicateInput;
}
