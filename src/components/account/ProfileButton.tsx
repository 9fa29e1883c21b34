import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useAccount } from "../../hooks/sync/useAccount";
import { Avatar } from "../common/Avatar";
import { Touchable } from "../common/Touchable";

export function ProfileButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name } = useAccount();
  return (
    <Touchable
      aria-label={t("tabs.profile")}
      onPress={() => navigation.navigate("Profile")}
      style={styles.button}
    >
      <Avatar name={name} tone="primary" size={36} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "center" },
});
