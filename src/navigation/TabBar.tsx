import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { Fragment, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon } from "../components/common/Icon";
import { Touchable } from "../components/common/Touchable";
import { colors, radii, shadows, spacing } from "../constants/theme";
import { useDashboard } from "../hooks/sync/useDashboard";
import { TabButton } from "./TabButton";
import { TABS } from "./tabs";
import type { TabName } from "./types";

const NEW_LEAD_BUTTON_SIZE = 56;

interface Props extends BottomTabBarProps {
  hasNewLeadButton: boolean;
}

export function TabBar({ state, navigation, insets, hasNewLeadButton }: Props): ReactElement {
  const { t } = useTranslation();
  const { data: dashboard } = useDashboard();
  const newLeadButton = (
    <Touchable
      aria-label={t("tabs.newLead")}
      onPress={() => navigation.navigate("NewLead")}
      style={styles.newLeadButton}
    >
      <Icon name="add" size={32} color={colors.onPrimary} />
    </Touchable>
  );
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const tab = TABS[route.name as TabName];
        return (
          <Fragment key={route.key}>
            {hasNewLeadButton && index === state.routes.length / 2 && newLeadButton}
            <TabButton
              tab={tab}
              badgeCount={(dashboard && tab.getBadgeCount?.(dashboard)) ?? 0}
              isSelected={index === state.index}
              onPress={() => navigation.navigate(route.name)}
            />
          </Fragment>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    backgroundColor: colors.card,
    borderTopColor: colors.divider,
    borderTopWidth: 1,
    flexDirection: "row",
  },
  newLeadButton: {
    alignItems: "center",
    backgroundColor: colors.primary,
    borderRadius: radii.round,
    boxShadow: shadows.floating,
    height: NEW_LEAD_BUTTON_SIZE,
    justifyContent: "center",
    marginHorizontal: spacing.xs,
    marginTop: -spacing.sm,
    width: NEW_LEAD_BUTTON_SIZE,
  },
});
