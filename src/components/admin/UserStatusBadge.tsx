import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { UserStatus } from "../../api/generated";
import { STATUS_APPEARANCES } from "../../utils/admin/userAppearance";
import { Badge } from "../common/Badge";

export function UserStatusBadge({ status }: { status: UserStatus }): ReactElement {
  const { t } = useTranslation();
  return <Badge {...STATUS_APPEARANCES[status]} label={t(`userStatuses.${status}`)} />;
}
