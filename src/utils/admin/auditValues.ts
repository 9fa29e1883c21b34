import { t } from "i18next";

import type { AuditEventType, Role, UserStatus } from "../../api/generated";
import { formatNumber, formatPhone } from "../formatValues";

/** Formats the old or new value of an audit event, whose meaning depends on `type`. */
export function formatAuditValue(type: AuditEventType, value: string | null): string {
  if (value === null) return t("auditLog.noValue");
  switch (type) {
    case "role_changed":
      return t(`roles.${value as Role}`);
    case "status_changed":
      return t(`userStatuses.${value as UserStatus}`);
    case "phone_changed":
      return formatPhone(value);
    case "points_rate_changed":
      return formatNumber(Number(value));
    default:
      return value;
  }
}
