import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import type { ReactElement } from "react";
import { View } from "react-native";

import type { DirectionViewProps, PlatformComponents } from "../ui";

// The direction style applies at once; I18nManager would need a restart.
function DirectionView({ direction, style, children }: DirectionViewProps): ReactElement {
  return <View style={[style, { direction }]}>{children}</View>;
}

export const ui: PlatformComponents = {
  // The library types its ref as gesture-handler's TextInput, which forwards React Native's.
  SheetTextInput: BottomSheetTextInput as PlatformComponents["SheetTextInput"],
  DirectionView,
};
