import type { ReactElement } from "react";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Toaster } from "sonner-native";

import { sizes, spacing, typography } from "../../constants/theme";

const ACTION_BAR_CLEARANCE = sizes.control + 3 * spacing.md;

/** Toasts appear above the tab bar or action bar, and rise with the keyboard. */
export function AppToaster(): ReactElement {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  return (
    <Toaster
      // On iOS the overlay is modal, so VoiceOver could not leave a toast.
      fullWindowOverlay={false}
      offset={Math.max(insets.bottom, keyboardHeight) + ACTION_BAR_CLEARANCE}
      position="bottom-center"
      theme="dark"
      toastOptions={{ titleStyle: typography.label }}
      visibleToasts={1}
    />
  );
}
