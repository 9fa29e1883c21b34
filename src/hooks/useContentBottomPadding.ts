import { useSafeAreaInsets } from "react-native-safe-area-context";

import { spacing } from "../constants/theme";

/** Returns the padding that keeps scrolled content clear of the home bar and the centre tab button. */
export function useContentBottomPadding(): number {
  return useSafeAreaInsets().bottom + spacing.xl;
}
