import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ComponentType, ReactElement } from "react";

import { useDirection } from "../components/common/Direction";
import { ScreenSlotsContext } from "../components/common/Screen";
import { SheetHost } from "../components/common/SheetHost";
import { SyncBanner } from "../components/sync/SyncBanner";
import { colors } from "../constants/theme";
import { useAppSelector } from "../store/hooks";
import { navigationRef } from "./navigationRef";
import { SCREENS_BY_GROUP, selectRouteGroup } from "./routeGroups";

const Stack = createNativeStackNavigator();

const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.background, primary: colors.primary },
};
// iOS 26's full-screen back swipe would compete with the map and the photo viewer.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };
const ACTIVE_USER_SLOTS = { banner: <SyncBanner /> };
const EMPTY_SLOTS = {};

export function RootNavigator(): ReactElement {
  const routeGroup = useAppSelector(selectRouteGroup);
  const screens = SCREENS_BY_GROUP[routeGroup];
  return (
    <NavigationContainer
      ref={navigationRef}
      direction={useDirection()}
      documentTitle={{ enabled: false }}
      theme={THEME}
    >
      <SheetHost>
        <ScreenSlotsContext value={screens.Tabs ? ACTIVE_USER_SLOTS : EMPTY_SLOTS}>
          <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
            <Stack.Group navigationKey={routeGroup}>
              {Object.entries(screens).map(([name, component]) => (
                <Stack.Screen key={name} name={name} component={component as ComponentType} />
              ))}
            </Stack.Group>
          </Stack.Navigator>
        </ScreenSlotsContext>
      </SheetHost>
    </NavigationContainer>
  );
}
