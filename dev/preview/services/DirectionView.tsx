import type { ReactElement } from "react";
import { View } from "react-native";

import type { DirectionViewProps } from "../../../src/services/ui";

/** react-native-web resolves start and end from the `dir` prop, which React Native's types lack. */
export function DirectionView({ direction, style, children }: DirectionViewProps): ReactElement {
  const webProps = { dir: direction };
  return (
    <View style={style} {...webProps}>
      {children}
    </View>
  );
}
