import { type ReactElement, useLayoutEffect, useRef } from "react";
import { View, type ViewProps } from "react-native";

/**
 * A FlashList `CellRendererComponent` that drops a layout event delivered after its row was
 * removed. FlashList would throw "index out of bounds", which is fatal in an event handler.
 */
export function ListCell({ onLayout, ...props }: ViewProps): ReactElement {
  const isMountedRef = useRef(false);
  useLayoutEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);
  return <View {...props} onLayout={(event) => isMountedRef.current && onLayout?.(event)} />;
}
