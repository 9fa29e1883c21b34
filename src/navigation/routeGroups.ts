import type { FunctionComponent } from "react";

import type { Account } from "../api/generated";
import { selectLanguageCode } from "../store/preferencesSlice";
import type { RootState } from "../store/rootReducer";
import { selectAccount, selectSessionPhase } from "../store/sessionSlice";
import { accountScreens } from "./routes/accountRoutes";
import { adminScreens } from "./routes/adminRoutes";
import { leadScreens } from "./routes/leadRoutes";
import { mediaScreens } from "./routes/mediaRoutes";
import {
  disabledScreens,
  firstLaunchScreens,
  publicScreens,
  signInScreens,
} from "./routes/onboardingRoutes";
import { unapprovedScreens, unregisteredScreens } from "./routes/registrationRoutes";
import { saleScreens } from "./routes/saleRoutes";
import { teamScreens } from "./routes/teamRoutes";
import { TabNavigator } from "./TabNavigator";
import type { RootScreenProps, RootStackParamList } from "./types";

type RouteGroup =
  "firstLaunch" | "signedOut" | "disabled" | "unregistered" | "unapproved" | Account["role"];

type ScreenMap = { [Name in keyof RootStackParamList]?: FunctionComponent<RootScreenProps<Name>> };

const activeUserScreens: ScreenMap = {
  Tabs: TabNavigator,
  ...leadScreens,
  ...saleScreens,
  ...accountScreens,
  ...mediaScreens,
  ...publicScreens,
};

/** The screens that exist in each authentication state. A group opens on its first screen. */
export const SCREENS_BY_GROUP: Record<RouteGroup, ScreenMap> = {
  firstLaunch: firstLaunchScreens,
  signedOut: { ...signInScreens, ...publicScreens },
  disabled: { ...disabledScreens, ...publicScreens },
  unregistered: { ...unregisteredScreens, ...mediaScreens, ...publicScreens },
  unapproved: { ...unapprovedScreens, ...accountScreens, ...mediaScreens, ...publicScreens },
  expert: activeUserScreens,
  dealer: activeUserScreens,
  team_leader: { ...activeUserScreens, ...teamScreens },
  admin: { ...activeUserScreens, ...adminScreens },
};

export function selectRouteGroup(state: RootState): RouteGroup {
  if (selectLanguageCode(state) === null) return "firstLaunch";
  const account = selectAccount(state);
  if (account) return account.status === "active" ? account.role : "unapproved";
  const phase = selectSessionPhase(state);
  return phase === "disabled" || phase === "unregistered" ? phase : "signedOut";
}
