import type { Role } from "../../api/generated";
import { AuditLogScreen } from "../../screens/admin/AuditLogScreen";
import { EditUserScreen } from "../../screens/admin/EditUserScreen";
import { MappedDealersScreen } from "../../screens/admin/MappedDealersScreen";
import { NewUserScreen } from "../../screens/admin/NewUserScreen";
import { RegistrationReviewScreen } from "../../screens/admin/RegistrationReviewScreen";
import { TerritoryFormScreen } from "../../screens/admin/TerritoryFormScreen";
import { DashboardScreen } from "../../screens/dashboard/DashboardScreen";
import type { NamedRecord } from "../../utils/admin/namedRecord";

export type AdminParamList = {
  Dashboard: undefined;
  RegistrationReview: { registrationId: string };
  NewUser: { role?: Role };
  EditUser: { userId: string };
  MappedDealers: { teamLeader: NamedRecord };
  TerritoryForm: { territoryId: string } | undefined;
  AuditLog: { userId: string } | { territoryId: string } | undefined;
};

export const adminScreens = {
  Dashboard: DashboardScreen,
  RegistrationReview: RegistrationReviewScreen,
  NewUser: NewUserScreen,
  EditUser: EditUserScreen,
  MappedDealers: MappedDealersScreen,
  TerritoryForm: TerritoryFormScreen,
  AuditLog: AuditLogScreen,
};
