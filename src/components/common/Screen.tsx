import { useNavigation, useNavigationState, useRoute } from "@react-navigation/native";
import { createContext, type ReactElement, type ReactNode, useContext } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { colors } from "../../constants/theme";
import { ScreenHeader } from "./ScreenHeader";

interface ScreenSlots {
  /** Header buttons after the screen's own. */
  headerActions?: ReactNode;
  banner?: ReactNode;
}

/** Lets a navigator add the same header buttons and banner to each of its screens. */
export const ScreenSlotsContext = createContext<ScreenSlots>({});

export interface ScreenProps {
  /** The header is omitted when there is no title and no previous screen. */
  title?: string | ReactElement;
  /** Short status text in the header. */
  caption?: string;
  headerEnd?: ReactNode;
  /** Replaces the default action of the back button, and shows it on a first screen too. */
  onBack?: () => void;
  hasBanner?: boolean;
  backgroundColor?: string;
  children: ReactNode;
}

/** The frame of every screen: top safe area, header and banner. */
export function Screen({
  title,
  caption,
  headerEnd,
  onBack,
  hasBanner = true,
  backgroundColor = colors.background,
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const route = useRoute();
  const { headerActions, banner } = useContext(ScreenSlotsContext);
  const hasPreviousScreen = useNavigationState(
    (state) => state.type === "stack" && state.routes[0]?.key !== route.key,
  );
  const goBack = onBack ?? (hasPreviousScreen ? navigation.goBack : undefined);
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {(title !== undefined || goBack) && (
        <ScreenHeader title={title} caption={caption} onBack={goBack}>
          {headerEnd}
          {headerActions}
        </ScreenHeader>
      )}
      {hasBanner && banner}
      <View style={[styles.body, { backgroundColor }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.card, flex: 1 },
  body: { flex: 1 },
});
