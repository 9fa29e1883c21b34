import Ionicons from "@expo/vector-icons/Ionicons";
import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { useFonts } from "expo-font";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { Provider } from "react-redux";

import { Direction } from "./components/common/Direction";
import { AppToaster } from "./components/feedback/AppToaster";
import { ErrorBoundary } from "./components/feedback/ErrorBoundary";
import { RecoveryView } from "./components/feedback/RecoveryView";
import { colors } from "./constants/theme";
import { ServicesContext, useServices } from "./hooks/useServices";
import { RootNavigator } from "./navigation/RootNavigator";
import type { Services } from "./services/services";
import { useAppDispatch, useAppSelector } from "./store/hooks";
import { selectSessionPhase } from "./store/sessionSlice";
import { restoreState } from "./store/sessionThunks";
import type { AppStore } from "./store/store";

const ICON_FONTS = { ...Ionicons.font, ...MaterialCommunityIcons.font };

interface Props {
  store: AppStore;
  services: Services;
}

export function App({ store, services }: Props): ReactElement {
  return (
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <Provider store={store}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <StatusBar style="dark" />
              <AppContent />
            </KeyboardProvider>
          </SafeAreaProvider>
        </Provider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}

function AppContent(): ReactElement | null {
  const { t, i18n } = useTranslation();
  const { crashReporter } = useServices();
  const dispatch = useAppDispatch();
  const phase = useAppSelector(selectSessionPhase);
  const isRestoring = phase === "restoring";
  // An icon has no width until its font loads, which would shift the first screen.
  const [areFontsLoaded, fontError] = useFonts(ICON_FONTS);
  const isReady = !isRestoring && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (isRestoring) return null;
  return (
    <Direction direction={i18n.dir()} style={styles.root}>
      <ErrorBoundary onError={(error) => crashReporter.recordError(error)}>
        {phase === "storage_error" ? (
          <RecoveryView
            message={t("states.storageErrorMessage")}
            onRetry={() => dispatch(restoreState())}
          />
        ) : (
          <RootNavigator />
        )}
      </ErrorBoundary>
      <AppToaster />
    </Direction>
  );
}

const styles = StyleSheet.create({
  root: { backgroundColor: colors.background, flex: 1 },
});
