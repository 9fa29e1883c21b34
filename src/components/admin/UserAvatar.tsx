import type { ReactElement } from "react";

import type { UserSummary } from "../../api/generated";
import { ROLE_APPEARANCES } from "../../utils/admin/userAppearance";
import { Avatar } from "../common/Avatar";

interface Props {
  user: Pick<UserSummary, "name" | "role">;
  size?: number;
}

export function UserAvatar({ user, size = 44 }: Props): ReactElement {
  return <Avatar name={user.name} tone={ROLE_APPEARANCES[user.role].tone} size={size} />;
}
