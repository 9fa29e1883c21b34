import { useIsFocused, useNavigation } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { colors, sizes, spacing } from "../../constants/theme";
import { AppText } from "../common/AppText";
import { IconButton } from "../common/IconButton";

interface Props {
  title: string;
  headerEnd?: ReactNode;
  children: ReactNode;
}

/** The black frame of the camera, the scanner and the viewer. */
export function DarkScreen({ title, headerEnd, children }: Props): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  return (
    <View style={[styles.screen, { paddingBottom: insets.bottom, paddingTop: insets.top }]}>
      {isFocused && <StatusBar style="light" />}
      <View style={styles.header}>
        <IconButton
          icon="close"
          label={t("common.close")}
          color={colors.onPrimary}
          onPress={navigation.goBack}
        />
        <AppText role="heading" variant="title" color={colors.onPrimary} style={styles.title}>
          {title}
        </AppText>
        {headerEnd}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.black, flex: 1 },
  header: {
    alignItems: "center",
    flexDirection: "row",
    gap: spacing.xs,
    minHeight: sizes.header,
    paddingEnd: spacing.lg,
    paddingStart: spacing.xs,
  },
  title: { flex: 1 },
});
