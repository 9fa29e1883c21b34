import type { ParseKeys } from "i18next";
import type { ComponentType } from "react";

import type { Account, Dashboard } from "../api/generated";
import { ProfileScreen } from "../screens/account/ProfileScreen";
import { DealerMappingScreen } from "../screens/admin/DealerMappingScreen";
import { RegistrationsScreen } from "../screens/admin/RegistrationsScreen";
import { ReportsScreen } from "../screens/admin/ReportsScreen";
import { SettingsScreen } from "../screens/admin/SettingsScreen";
import { UsersScreen } from "../screens/admin/UsersScreen";
import { DashboardScreen } from "../screens/dashboard/DashboardScreen";
import { HotLeadsScreen } from "../screens/leads/HotLeadsScreen";
import { LeadsScreen } from "../screens/leads/LeadsScreen";
import { PointsScreen } from "../screens/points/PointsScreen";
import { ApprovalsScreen } from "../screens/sales/ApprovalsScreen";
import { SalesScreen } from "../screens/sales/SalesScreen";
import { ExpertsScreen } from "../screens/team/ExpertsScreen";
import type { IconName } from "../components/common/Icon";
import type { TabName } from "./types";

/** The filled icons that also have an "-outline" variant. */
type FilledIconName<Name = IconName> = Name extends `${infer Filled extends IconName}-outline`
  ? Filled
  : never;

export interface TabDefinition {
  component: ComponentType;
  labelKey: Extract<ParseKeys, `tabs.${string}`>;
  icon: FilledIconName;
  getBadgeCount?: (dashboard: Dashboard) => number | null;
}

const leadsTab: TabDefinition = {
  component: LeadsScreen,
  labelKey: "tabs.leads",
  icon: "list",
  getBadgeCount: ({ followUps }) => followUps.due + followUps.overdue,
};

export const TABS: Record<TabName, TabDefinition> = {
  HomeTab: { component: DashboardScreen, labelKey: "tabs.home", icon: "home" },
  LeadsTab: leadsTab,
  AllottedLeadsTab: { ...leadsTab, labelKey: "tabs.allottedLeads" },
  HotLeadsTab: {
    component: HotLeadsScreen,
    labelKey: "tabs.hotLeads",
    icon: "flame",
    getBadgeCount: (dashboard) => dashboard.leads.needsDealer,
  },
  SalesTab: { component: SalesScreen, labelKey: "tabs.sales", icon: "receipt" },
  ApprovalsTab: {
    component: ApprovalsScreen,
    labelKey: "tabs.approvals",
    icon: "checkmark-done-circle",
    getBadgeCount: (dashboard) => dashboard.sales.pending,
  },
  PointsTab: { component: PointsScreen, labelKey: "tabs.points", icon: "star" },
  ExpertsTab: { component: ExpertsScreen, labelKey: "tabs.experts", icon: "people" },
  ProfileTab: { component: ProfileScreen, labelKey: "tabs.profile", icon: "person" },
  RegistrationsTab: {
    component: RegistrationsScreen,
    labelKey: "tabs.registrations",
    icon: "storefront",
    getBadgeCount: (dashboard) => dashboard.pendingRegistrationCount,
  },
  UsersTab: { component: UsersScreen, labelKey: "tabs.users", icon: "people" },
  DealerMappingTab: {
    component: DealerMappingScreen,
    labelKey: "tabs.dealerMapping",
    icon: "git-network",
  },
  SettingsTab: { component: SettingsScreen, labelKey: "tabs.settings", icon: "settings" },
  ReportsTab: { component: ReportsScreen, labelKey: "tabs.reports", icon: "bar-chart" },
};

export const TAB_NAMES_BY_ROLE: Record<Account["role"], TabName[]> = {
  expert: ["HomeTab", "LeadsTab", "PointsTab", "ProfileTab"],
  team_leader: ["HomeTab", "HotLeadsTab", "ApprovalsTab", "ExpertsTab", "ProfileTab"],
  dealer: ["HomeTab", "AllottedLeadsTab", "SalesTab", "ProfileTab"],
  admin: ["RegistrationsTab", "UsersTab", "DealerMappingTab", "SettingsTab", "ReportsTab"],
};
