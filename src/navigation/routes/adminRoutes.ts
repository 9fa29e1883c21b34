import { DashboardScreen } from "../../screens/dashboard/DashboardScreen";

export type AdminParamList = {
  Dashboard: undefined;
};

export const adminScreens = { Dashboard: DashboardScreen };
