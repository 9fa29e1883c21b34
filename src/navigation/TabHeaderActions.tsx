import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ProfileButton } from "../components/account/ProfileButton";
import { IconButton } from "../components/common/IconButton";
import { NotificationBell } from "../components/notifications/NotificationBell";
import { useAccount } from "../hooks/sync/useAccount";

/** The header buttons of every tab. An admin has no Home or Profile tab, so the header opens them. */
export function TabHeaderActions(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useAccount();
  if (role !== "admin") return <NotificationBell />;
  return (
    <>
      <IconButton
        icon="grid-outline"
        label={t("dashboard.title")}
        onPress={() => navigation.navigate("Dashboard")}
      />
      <ProfileButton />
    </>
  );
}
