import type { ReactElement } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Toaster } from "sonner-native";

import { sizes, typography } from "../../constants/theme";

/** Toasts appear below the header, where they cover neither the back button nor the main action. */
export function AppToaster(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Toaster
      // On iOS the overlay is modal, so VoiceOver could not leave a toast.
      fullWindowOverlay={false}
      offset={insets.top + sizes.header}
      theme="dark"
      toastOptions={{ titleStyle: typography.label }}
      visibleToasts={1}
    />
  );
}
