import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { radii, spacing, tones } from "../../constants/theme";
import { useOutboxEntry } from "../../hooks/sync/useOutboxEntry";
import type { SaleRecord } from "../../sync/records";
import { formatDateTime } from "../../utils/formatDates";
import { formatSignedNumber } from "../../utils/formatValues";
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
  const isCredited = status === "approved" && points > 0;
  return (
    <RowGroup>
      {reversal && (
        <View>
          <ListRow
            start={<IconCircle icon="arrow-undo" tone="primary" />}
            title={t("points.reversed")}
            subtitle={formatDateTime(reversal.createdAt)}
            end={<Badge label={formatSignedNumber(-points)} icon="star" tone="primary" />}
          />
          <ReasonText reason={reversal.reason} />
        </View>
      )}
      <View>
        <ListRow
          start={<IconCircle {...SALE_STATUS_APPEARANCE[status]} />}
          title={status === "pending" ? t("sale.awaitingApproval") : t(`saleStatuses.${status}`)}
          subtitle={formatDateTime(sale.reviewedAt ?? sale.createdAt)}
          end={
            isCredited && <Badge label={formatSignedNumber(points)} icon="star" tone="success" />
          }
        >
          {reviewerName ? <AppText variant="caption">{reviewerName}</AppText> : null}
        </ListRow>
        {rejectReason ? <ReasonText reason={rejectReason} /> : null}
      </View>
    </RowGroup>
  );
}

function ReasonText({ reason }: { reason: string }): ReactElement {
  return (
    <View style={styles.reason}>
      <AppText variant="label" tone="primary">
        {reason}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  reason: {
    backgroundColor: tones.primary.tint,
    borderRadius: radii.control,
    marginBottom: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
});
