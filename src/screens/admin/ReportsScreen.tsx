import { useFocusEffect } from "@react-navigation/native";
import { type ReactElement, useCallback, useState } from "react";
import { useTranslation } from "react-i18next";

import { useGetReportQuery } from "../../api/generated";
import type { ButtonProps } from "../../components/common/Button";
import { Screen } from "../../components/common/Screen";
import { ScreenScrollView } from "../../components/common/ScreenScrollView";
import { EmptyState } from "../../components/feedback/EmptyState";
import { ErrorState } from "../../components/feedback/ErrorState";
import { DateRangeSheet } from "../../components/forms/DateRangeSheet";
import { MetricTiles } from "../../components/reports/MetricTiles";
import { ReportBreakdown } from "../../components/reports/ReportBreakdown";
import { ReportExportButton } from "../../components/reports/ReportExportButton";
import { ReportFilterBar } from "../../components/reports/ReportFilterBar";
import { ReportSkeleton } from "../../components/reports/ReportSkeleton";
import { TrendCard } from "../../components/reports/TrendCard";
import { useResource } from "../../hooks/sync/useResource";
import { useSheet } from "../../hooks/useSheet";
import {
  createDefaultReportFilters,
  type ReportFilters,
  toReportQuery,
} from "../../utils/reports/reportFilters";

export function ReportsScreen(): ReactElement {
  const { t } = useTranslation();
  const [filters, setFilters] = useState(createDefaultReportFilters);
  const [rangeSheet, openRangeSheet] = useSheet();
  const { data: report, error, refetch } = useResource(useGetReportQuery(toReportQuery(filters)));

  // Live events do not invalidate a report, which is expensive to compute.
  useFocusEffect(useCallback(() => void refetch(), [refetch]));

  function updateFilters(changes: Partial<ReportFilters>): void {
    setFilters({ ...filters, ...changes });
  }

  function renderEmptyState(): ReactElement {
    const action: ButtonProps =
      filters.territory || filters.expert
        ? { label: t("common.clearFilters"), onPress: () => setFilters({ range: filters.range }) }
        : { label: t("dates.chooseRange"), icon: "calendar-outline", onPress: openRangeSheet };
    return (
      <EmptyState
        icon="bar-chart-outline"
        tone="neutral"
        title={t("reports.emptyTitle")}
        action={{ ...action, variant: "outlined" }}
      />
    );
  }

  function renderReport(): ReactElement {
    if (!report) return error ? <ErrorState error={error} onRetry={refetch} /> : <ReportSkeleton />;
    if (report.territories.length === 0) return renderEmptyState();
    return (
      <>
        <MetricTiles metrics={report.totals} />
        <TrendCard buckets={report.trend} interval={report.trendInterval} />
        <ReportExportButton filters={filters} />
        {!filters.territory && (
          <ReportBreakdown
            title={t("reports.byTerritory")}
            rows={report.territories}
            onSelect={(territory) => updateFilters({ territory })}
          />
        )}
        {!filters.expert && (
          <ReportBreakdown
            title={t("reports.topExperts")}
            rows={report.topExperts}
            onSelect={(expert) => updateFilters({ expert })}
          />
        )}
      </>
    );
  }

  return (
    <Screen title={t("tabs.reports")}>
      {/* The key resets the scroll position when a breakdown row narrows the report. */}
      <ScreenScrollView key={`${filters.territory?.id}:${filters.expert?.id}`} onRefresh={refetch}>
        <ReportFilterBar filters={filters} onChange={updateFilters} onRangePress={openRangeSheet} />
        {renderReport()}
      </ScreenScrollView>
      <DateRangeSheet
        {...rangeSheet}
        selectedRange={filters.range}
        onSelect={(range) => updateFilters({ range })}
      />
    </Screen>
  );
}
