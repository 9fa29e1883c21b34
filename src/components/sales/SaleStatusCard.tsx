import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useOutboxEntry } from "../../hooks/sync/useOutboxEntry";
import type { SaleRecord } from "../../sync/records";
import { formatDateTime } from "../../utils/formatDates";
import { formatSignedNumber } from "../../utils/formatValues";
import { joinCaption } from "../../utils/leads/leadSummary";
import { AppText } from "../common/AppText";
import { Badge } from "../common/Badge";
import { IconCircle } from "../common/IconCircle";
import { ListRow } from "../common/ListRow";
import { RowGroup } from "../common/RowGroup";
import { OutboxEntryCard } from "../sync/OutboxEntryCard";
import { SALE_STATUS_APPEARANCE } from "./saleAppearance";

/** The sale's outbox state until it syncs; after that, its decision and any reversal. */
export function SaleStatusCard({ sale }: { sale: SaleRecord }): ReactElement {
  const { t } = useTranslation();
  const entry = useOutboxEntry(sale.id);
  if (entry) return <OutboxEntryCard entry={entry} />;

  const { status, points, reviewerName, rejectReason, reversal } = sale;
  const time = formatDateTime(sale.reviewedAt ?? sale.createdAt);
  const isCredited = status === "approved" && points > 0;
  return (
    <RowGroup>
      {reversal && (
        <ListRow
          start={<IconCircle icon="arrow-undo" tone="primary" />}
          title={t("points.reversed")}
          subtitle={formatDateTime(reversal.createdAt)}
          end={<Badge label={formatSignedNumber(-points)} icon="star" tone="primary" />}
        >
          <AppText tone="primary">{reversal.reason}</AppText>
        </ListRow>
      )}
      <ListRow
        start={<IconCircle {...SALE_STATUS_APPEARANCE[status]} />}
        title={status === "pending" ? t("sale.awaitingApproval") : t(`saleStatuses.${status}`)}
        subtitle={joinCaption(reviewerName, time)}
        end={isCredited && <Badge label={formatSignedNumber(points)} icon="star" tone="success" />}
      >
        {rejectReason ? <AppText tone="primary">{rejectReason}</AppText> : null}
      </ListRow>
    </RowGroup>
  );
}
