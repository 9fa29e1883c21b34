import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";

import { ScreenSlotsContext } from "../components/common/Screen";
import { SyncBanner } from "../components/sync/SyncBanner";
import { useNotificationTaps } from "../hooks/notifications/useNotificationTaps";
import { useAccount } from "../hooks/sync/useAccount";
import { useOutboxErrorToast } from "../hooks/sync/useOutboxErrorToast";
import { TabBar } from "./TabBar";
import { TabHeaderActions } from "./TabHeaderActions";
import { TAB_NAMES_BY_ROLE, TABS } from "./tabs";
import type { TabParamList } from "./types";

const Tabs = createBottomTabNavigator<TabParamList>();

const TAB_SLOTS = { banner: <SyncBanner />, headerActions: <TabHeaderActions /> };

export function TabNavigator(): ReactElement {
  const { role } = useAccount();
  useOutboxErrorToast();
  useNotificationTaps();
  return (
    <ScreenSlotsContext value={TAB_SLOTS}>
      <Tabs.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} hasNewLeadButton={role === "expert"} />}
      >
        {TAB_NAMES_BY_ROLE[role].map((name) => (
          <Tabs.Screen key={name} name={name} component={TABS[name].component} />
        ))}
      </Tabs.Navigator>
    </ScreenSlotsContext>
  );
}
