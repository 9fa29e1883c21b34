import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useShareCsvMutation } from "../../api/fileApi";
import { useSheet } from "../../hooks/useSheet";
import { showErrorToast } from "../../utils/errorMessages";
import { formatDateRange } from "../../utils/formatDates";
import { joinCaption } from "../../utils/leads/leadSummary";
import { type ReportFilters, toReportQuery } from "../../utils/reports/reportFilters";
import { Button } from "../common/Button";
import { MenuSheet } from "../common/MenuSheet";

const CSV_ROUTES = {
  experts: { url: "/reports", params: { format: "csv" } },
  ledger: { url: "/reports/ledger", params: {} },
};

export function ReportExportButton({ filters }: { filters: ReportFilters }): ReactElement {
  const { t } = useTranslation();
  const [sheet, openSheet] = useSheet();
  const [shareCsv, { isLoading }] = useShareCsvMutation();
  const { range, territory, expert } = filters;

  function exportCsv(name: keyof typeof CSV_ROUTES): void {
    const { url, params } = CSV_ROUTES[name];
    const fileName = `tyresetu-${name}-${range.from}-to-${range.to}.csv`;
    shareCsv({ url, params: { ...toReportQuery(filters), ...params }, fileName })
      .unwrap()
      .catch(showErrorToast);
  }

  return (
    <>
      <Button
        label={t("reports.export")}
        icon="share-outline"
        variant="outlined"
        isBusy={isLoading}
        onPress={openSheet}
      />
      <MenuSheet
        {...sheet}
        title={t("reports.export")}
        subtitle={joinCaption(
          formatDateRange(range),
          territory?.name ?? null,
          expert?.name ?? null,
        )}
        items={[
          {
            label: t("reports.exportExperts"),
            icon: "people",
            tone: "info",
            onPress: () => exportCsv("experts"),
          },
          {
            label: t("reports.exportLedger"),
            icon: "star",
            tone: "warning",
            onPress: () => exportCsv("ledger"),
          },
        ]}
      />
    </>
  );
}
