import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "../../components/common/AppText";
import { Screen } from "../../components/common/Screen";
import { SectionHeader } from "../../components/common/SectionHeader";
import { EmptyState } from "../../components/feedback/EmptyState";
import { PagedListView } from "../../components/feedback/PagedListView";
import { RowCardSkeleton } from "../../components/feedback/RowCardSkeleton";
import { Skeleton } from "../../components/feedback/Skeleton";
import { LedgerEntryRow } from "../../components/points/LedgerEntryRow";
import { PointsCard } from "../../components/points/PointsCard";
import { radii } from "../../constants/theme";
import { useOpenLeadsAction } from "../../hooks/sales/useOpenLeadsAction";
import { usePointsLedger } from "../../hooks/sync/usePointsLedger";
import { formatMonth } from "../../utils/formatDates";
import { formatSignedNumber } from "../../utils/formatValues";
import { buildLedgerRows, type LedgerRow } from "../../utils/points/ledgerRows";

function renderRow({ item: row }: { item: LedgerRow }): ReactElement {
  if (row.type === "entry") {
    return <LedgerEntryRow entry={row.entry} isFirst={row.isFirst} isLast={row.isLast} />;
  }
  return (
    <SectionHeader
      title={formatMonth(row.month)}
      end={<AppText variant="caption">{formatSignedNumber(row.points)}</AppText>}
    />
  );
}

export function PointsScreen(): ReactElement {
  const { t } = useTranslation();
  const { summary, monthTotals, ...ledger } = usePointsLedger();
  const openLeadsAction = useOpenLeadsAction();
  const cardSkeleton = !ledger.error && <Skeleton height={120} borderRadius={radii.pointsCard} />;
  return (
    <Screen title={t("common.points")}>
      <PagedListView
        list={{ ...ledger, data: ledger.data && buildLedgerRows(ledger.data, monthTotals) }}
        header={summary ? <PointsCard summary={summary} /> : cardSkeleton}
        renderItem={renderRow}
        getItemType={(row) => row.type}
        hasRowGap={false}
        skeleton={<RowCardSkeleton />}
        emptyState={
          <EmptyState
            icon="star-outline"
            title={t("points.emptyTitle")}
            message={t("points.emptyMessage")}
            action={openLeadsAction}
          />
        }
      />
    </Screen>
  );
}
