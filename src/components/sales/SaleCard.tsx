import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useAccount } from "../../hooks/sync/useAccount";
import type { SaleListItem } from "../../sync/records";
import { formatNumber, formatRupees } from "../../utils/formatValues";
import { joinCaption } from "../../utils/leads/leadSummary";
import { AppText } from "../common/AppText";
import { Badge } from "../common/Badge";
import { BadgeRow } from "../common/BadgeRow";
import { PhotoCard } from "../leads/PhotoCard";
import { SyncBadge } from "../sync/SyncBadge";
import { SALE_STATUS_APPEARANCE } from "./saleAppearance";

interface Props {
  sale: SaleListItem;
}

export const SaleCard = memo(function SaleCard({ sale }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwnSale = useAccount().id === sale.recordedById;
  const appearance = SALE_STATUS_APPEARANCE[sale.status];
  return (
    <PhotoCard
      record={sale}
      tag={{ icon: "tyre", tone: appearance.tone, label: formatNumber(sale.quantity) }}
      onPress={() => navigation.navigate("SaleDetail", { saleId: sale.id })}
    >
      <AppText variant="label">
        {joinCaption(t("sale.tyreCount", { count: sale.quantity }), formatRupees(sale.amount))}
      </AppText>
      {!isOwnSale && (
        <AppText variant="small">{t("sale.recordedBy", { name: sale.recordedByName })}</AppText>
      )}
      <BadgeRow>
        <Badge {...appearance} label={t(`saleStatuses.${sale.status}`)} />
        <SaleOutcome sale={sale} />
      </BadgeRow>
    </PhotoCard>
  );
});

function SaleOutcome({ sale }: Props): ReactElement {
  const { t } = useTranslation();
  if (sale.syncState !== "synced") return <SyncBadge syncState={sale.syncState} />;
  if (sale.status === "rejected") {
    return (
      <AppText variant="caption" tone="primary" numberOfLines={3}>
        {sale.rejectReason}
      </AppText>
    );
  }
  if (sale.isReversed)
    return <Badge label={t("points.reversed")} icon="arrow-undo" tone="primary" />;
  if (!sale.isBrandTyre) return <Badge label={t("sale.otherBrand")} tone="neutral" />;
  return (
    <Badge
      label={t("points.amount", { count: sale.points })}
      icon={sale.status === "approved" ? "star" : "star-outline"}
      tone="neutral"
    />
  );
}
