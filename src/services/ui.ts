import type { ComponentType, ReactNode, Ref } from "react";
import type { TextInput, TextInputProps } from "react-native";

export interface DirectionViewProps {
  direction: "ltr" | "rtl";
  children: ReactNode;
}

export interface PlatformComponents {
  /** A text input that keeps its bottom sheet above the keyboard. */
  SheetTextInput: ComponentType<TextInputProps & { ref?: Ref<TextInput> }>;
  /** The root view (flex 1) that sets the layout direction. */
  DirectionView: ComponentType<DirectionViewProps>;
}
