import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { LeadCounts } from "../../api/generated";
import type { LeadFilters } from "../../api/pagedApi";
import { formatNumber } from "../../utils/formatValues";
import { LEAD_CATEGORIES } from "../../utils/leads/leadOptions";
import { SectionHeader } from "../common/SectionHeader";
import { StatTile } from "../common/StatTile";
import { WrapRow } from "../common/WrapRow";
import { CATEGORY_APPEARANCE } from "../leads/leadAppearance";

export function LeadTiles({ counts }: { counts: LeadCounts }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openLeads(filters: LeadFilters): void {
    navigation.navigate("Leads", { filters });
  }

  return (
    <>
      <SectionHeader
        title={t("common.leads")}
        action={{ label: t("common.viewAll"), onPress: () => openLeads({}) }}
      />
      <WrapRow>
        <StatTile
          value={formatNumber(counts.open)}
          label={t("dashboard.open")}
          icon="file-tray-full-outline"
          tone="neutral"
          onPress={() => openLeads({ isClosed: false })}
        />
        <StatTile
          value={formatNumber(counts.closed)}
          label={t("dashboard.closed")}
          icon="archive-outline"
          tone="neutral"
          onPress={() => openLeads({ isClosed: true })}
        />
      </WrapRow>
      <WrapRow columnCount={3}>
        {LEAD_CATEGORIES.map((category) => (
          <StatTile
            key={category}
            {...CATEGORY_APPEARANCE[category]}
            value={formatNumber(counts[category])}
            label={t(`categories.${category}`)}
            onPress={() => openLeads({ isClosed: false, category })}
          />
        ))}
      </WrapRow>
    </>
  );
}
