import { t } from "i18next";

import type { Metrics } from "../../api/generated";
import { formatNumber } from "../formatValues";
import { joinCaption } from "../leads/leadSummary";

/** "Leads 24 · Won 8 · Lost 3", with a no-break space between each label and its count. */
export function formatLeadCounts({ leadCount, wonCount, lostCount }: Metrics): string {
  return joinCaption(
    `${t("common.leads")}\u00A0${formatNumber(leadCount)}`,
    `${t("reports.won")}\u00A0${formatNumber(wonCount)}`,
    `${t("reports.lost")}\u00A0${formatNumber(lostCount)}`,
  );
}
