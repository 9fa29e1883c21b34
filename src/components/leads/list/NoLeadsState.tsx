import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useAccount } from "../../../hooks/sync/useAccount";
import type { ButtonProps } from "../../common/Button";
import { EmptyState } from "../../feedback/EmptyState";

const MESSAGE_KEYS = {
  expert: "leadList.emptyExpert",
  dealer: "leadList.emptyDealer",
  team_leader: "leadList.emptyTeam",
  admin: "leadList.emptyTeam",
} as const;

export function NoLeadsState({ hasClosedLeads }: { hasClosedLeads: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useAccount();
  const newLeadAction: ButtonProps = {
    label: t(hasClosedLeads ? "tabs.newLead" : "dashboard.firstLeadTitle"),
    icon: "add",
    onPress: () => navigation.navigate("NewLead"),
  };
  return (
    <EmptyState
      icon="tyre"
      title={t(hasClosedLeads ? "leadList.noOpenTitle" : "leadList.emptyTitle")}
      message={t(MESSAGE_KEYS[role])}
      action={role === "expert" ? newLeadAction : undefined}
    />
  );
}
