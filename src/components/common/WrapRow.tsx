import { Children, isValidElement, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { spacing } from "../../constants/theme";

/** Just under an equal share, so that a rounding error cannot wrap the last cell. */
const MIN_CELL_WIDTHS = { 2: "49.9%", 3: "33.2%" } as const;

interface Props extends ViewProps {
  columnCount?: keyof typeof MIN_CELL_WIDTHS;
  children: ReactNode;
}

/** Lays children out in equal columns, and in fewer when a child's text needs more width. */
export function WrapRow({ columnCount = 2, style, children, ...props }: Props): ReactElement {
  const cells = Children.toArray(children).filter(isValidElement);
  return (
    <View style={[styles.row, style]} {...props}>
      {cells.map((cell) => (
        <View key={cell.key} style={[styles.cell, { minWidth: MIN_CELL_WIDTHS[columnCount] }]}>
          {cell}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    marginHorizontal: -spacing.xs,
    rowGap: spacing.sm,
  },
  cell: { flexGrow: 1, maxWidth: "100%", paddingHorizontal: spacing.xs },
});
