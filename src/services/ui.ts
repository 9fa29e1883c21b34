import type { ComponentType, ReactNode, Ref } from "react";
import type { StyleProp, TextInput, TextInputProps, ViewStyle } from "react-native";

export interface DirectionViewProps {
  direction: "ltr" | "rtl";
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export interface PlatformComponents {
  /** A text input that keeps its bottom sheet above the keyboard. */
  SheetTextInput: ComponentType<TextInputProps & { ref?: Ref<TextInput> }>;
  /** A view that sets the layout direction of its descendants. */
  DirectionView: ComponentType<DirectionViewProps>;
}
