import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { spacing, type Tone } from "../../constants/theme";
import { AppText } from "../common/AppText";
import { Card } from "../common/Card";
import type { IconName } from "../common/Icon";
import { IconCircle } from "../common/IconCircle";

interface Props {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
}

export function TopicCard({ icon, tone, title, message }: Props): ReactElement {
  return (
    <Card>
      <View style={styles.header}>
        <IconCircle icon={icon} tone={tone} size={36} />
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
      </View>
      <AppText variant="caption">{message}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: "center", flexDirection: "row", gap: spacing.md },
});
