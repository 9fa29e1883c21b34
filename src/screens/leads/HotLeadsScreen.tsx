import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import type { LeadFilters } from "../../api/pagedApi";
import type { ButtonProps } from "../../components/common/Button";
import { Chip } from "../../components/common/Chip";
import { ChipRow } from "../../components/common/ChipRow";
import { Screen } from "../../components/common/Screen";
import { EmptyState } from "../../components/feedback/EmptyState";
import { LeadList } from "../../components/leads/list/LeadList";
import { useDashboard } from "../../hooks/sync/useDashboard";
import { useLeadList } from "../../hooks/sync/useLeadList";
import { formatNumber } from "../../utils/formatValues";
import { joinCaption } from "../../utils/leads/leadSummary";

const HOT_FILTERS: LeadFilters = { category: "hot", isClosed: false, sort: "oldest" };
const UNALLOTTED_FILTERS: LeadFilters = { needsDealer: true, sort: "oldest" };

export function HotLeadsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [showsUnallotted, setShowsUnallotted] = useState(false);
  const list = useLeadList(showsUnallotted ? UNALLOTTED_FILTERS : HOT_FILTERS);
  const unallottedCount = useDashboard().data?.leads.needsDealer ?? 0;

  const header = (
    <ChipRow>
      <Chip
        role="radio"
        label={t("leadList.hotOldestFirst")}
        isSelected={!showsUnallotted}
        onPress={() => setShowsUnallotted(false)}
      />
      <Chip
        role="radio"
        label={joinCaption(
          t("leadList.needsDealer"),
          unallottedCount > 0 && formatNumber(unallottedCount),
        )}
        isSelected={showsUnallotted}
        onPress={() => setShowsUnallotted(true)}
      />
    </ChipRow>
  );
  const action: ButtonProps = {
    label: t("sale.viewOpenLeads"),
    variant: "outlined",
    onPress: () => navigation.navigate("Leads", { filters: { isClosed: false } }),
  };
  const emptyState = showsUnallotted ? (
    <EmptyState
      icon="checkmark-done"
      tone="success"
      title={t("leadList.allAllottedTitle")}
      action={action}
    />
  ) : (
    <EmptyState
      icon="flame"
      title={t("leadList.noHotTitle")}
      message={t("leadList.emptyTeam")}
      action={action}
    />
  );
  return (
    <Screen title={t("tabs.hotLeads")}>
      <LeadList list={list} header={header} emptyState={emptyState} />
    </Screen>
  );
}
