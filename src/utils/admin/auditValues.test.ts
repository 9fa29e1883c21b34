import { applyLanguage } from "../../i18n/i18n";
import { formatAuditValue } from "./auditValues";

beforeAll(() => applyLanguage("en"));

test.each([
  ["role_changed", "team_leader", "Team leader"],
  ["status_changed", "inactive", "Inactive"],
  ["phone_changed", "+919876500011", "+91 98765 00011"],
  ["points_rate_changed", "100000", "1,00,000"],
  ["default_dealer_changed", "dealer", "dealer"],
  ["default_dealer_changed", null, "None"],
] as const)("formats the %s value %j as %j", (type, value, expected) => {
  expect(formatAuditValue(type, value)).toBe(expected);
});
