import { createContext, type ReactElement, type ReactNode, useContext } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import { useServices } from "../../hooks/useServices";

type LayoutDirection = "ltr" | "rtl";

const DirectionContext = createContext<LayoutDirection>("ltr");

export function useDirection(): LayoutDirection {
  return useContext(DirectionContext);
}

interface Props {
  direction: LayoutDirection;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Sets the layout direction of a subtree. Unlike `I18nManager`, it needs no restart. */
export function Direction({ direction, style, children }: Props): ReactElement {
  const { DirectionView } = useServices().ui;
  return (
    <DirectionContext value={direction}>
      <DirectionView direction={direction} style={style}>
        {children}
      </DirectionView>
    </DirectionContext>
  );
}
