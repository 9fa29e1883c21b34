import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import type { ButtonProps } from "../../components/common/Button";

/** Returns the next action for an empty sales list or ledger: a sale starts from an open lead. */
export function useOpenLeadsAction(): ButtonProps {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return {
    label: t("sale.viewOpenLeads"),
    icon: "list",
    onPress: () => navigation.navigate("Leads", { filters: { isClosed: false } }),
  };
}
