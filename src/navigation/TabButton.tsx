import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "../components/common/AppText";
import { CountBadge } from "../components/common/CountBadge";
import { Icon } from "../components/common/Icon";
import { Touchable } from "../components/common/Touchable";
import { colors, spacing } from "../constants/theme";
import type { TabDefinition } from "./tabs";

interface Props {
  tab: TabDefinition;
  badgeCount: number;
  isSelected: boolean;
  onPress: () => void;
}

export function TabButton({ tab, badgeCount, isSelected, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const label = t(tab.labelKey);
  const color = isSelected ? colors.primary : colors.secondaryText;
  return (
    <Touchable
      role="tab"
      aria-label={badgeCount > 0 ? `${label}, ${badgeCount}` : label}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <View>
        <Icon name={isSelected ? tab.icon : `${tab.icon}-outline`} size={24} color={color} />
        <CountBadge count={badgeCount} style={styles.badge} />
      </View>
      <AppText
        variant="small"
        color={color}
        isCentered
        maxFontSizeMultiplier={1}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // A tab's width follows its label, so that a long translation takes room from a short one.
  tab: {
    alignItems: "center",
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: 2,
    paddingVertical: spacing.sm,
  },
  label: { fontWeight: "500" },
  badge: { start: 14, top: -6 },
});
