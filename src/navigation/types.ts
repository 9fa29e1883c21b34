import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { AccountParamList } from "./routes/accountRoutes";
import type { AdminParamList } from "./routes/adminRoutes";
import type { LeadParamList } from "./routes/leadRoutes";
import type { MediaParamList } from "./routes/mediaRoutes";
import type { OnboardingParamList } from "./routes/onboardingRoutes";
import type { RegistrationParamList } from "./routes/registrationRoutes";
import type { SaleParamList } from "./routes/saleRoutes";
import type { TeamParamList } from "./routes/teamRoutes";

export type TabName =
  | "HomeTab"
  | "LeadsTab"
  | "AllottedLeadsTab"
  | "HotLeadsTab"
  | "SalesTab"
  | "ApprovalsTab"
  | "PointsTab"
  | "ExpertsTab"
  | "ProfileTab"
  | "RegistrationsTab"
  | "UsersTab"
  | "DealerMappingTab"
  | "SettingsTab"
  | "ReportsTab";

export type TabParamList = Record<TabName, undefined>;

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & OnboardingParamList &
  RegistrationParamList &
  AccountParamList &
  LeadParamList &
  SaleParamList &
  TeamParamList &
  AdminParamList &
  MediaParamList;

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends RootStackParamList {}
  }
}
