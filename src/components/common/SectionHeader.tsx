import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../constants/theme";
import { AppText } from "./AppText";
import { TextButton, type TextButtonProps } from "./TextButton";

interface Props {
  title: string;
  action?: TextButtonProps;
  end?: ReactNode;
}

export function SectionHeader({ title, action, end }: Props): ReactElement {
  return (
    <View style={[styles.header, action && styles.withAction]}>
      <AppText role="heading" variant="heading" style={action && styles.titleBesideAction}>
        {title}
      </AppText>
      {action && <TextButton {...action} />}
      {end}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: "center",
    columnGap: spacing.md,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    marginTop: spacing.xs,
  },
  // The action's 48 dp target extends into the gaps around the header.
  withAction: { alignItems: "flex-start", marginBottom: -spacing.md, marginTop: -spacing.sm },
  titleBesideAction: { paddingTop: spacing.md },
});
