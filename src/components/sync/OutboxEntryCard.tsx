import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { shallowEqual } from "react-redux";

import { colors, spacing, type Tone } from "../../constants/theme";
import { useAppSelector } from "../../store/hooks";
import { selectEntryStatus, type EntryStatus } from "../../sync/entryStatus";
import type { OutboxEntry } from "../../sync/outboxEntry";
import { getErrorMessage } from "../../utils/errorMessages";
import { formatPercent } from "../../utils/formatValues";
import { AppText } from "../common/AppText";
import { Card } from "../common/Card";
import type { IconName } from "../common/Icon";
import { IconCircle } from "../common/IconCircle";
import { ListRow } from "../common/ListRow";
import { ProgressBar } from "../common/ProgressBar";
import { OutboxEntryActions } from "./OutboxEntryActions";

const PHASE_ICONS: Record<EntryStatus["phase"], { icon: IconName; tone: Tone }> = {
  failed: { icon: "alert", tone: "primary" },
  uploading: { icon: "cloud-upload", tone: "info" },
  sending: { icon: "cloud-upload", tone: "info" },
  afterLead: { icon: "time-outline", tone: "neutral" },
  afterEntry: { icon: "time-outline", tone: "neutral" },
  offline: { icon: "cloud-offline-outline", tone: "neutral" },
  retrying: { icon: "refresh", tone: "warning" },
  queued: { icon: "time-outline", tone: "neutral" },
};

interface Props {
  entry: OutboxEntry;
  /** Makes the title row open the entry's record. */
  onOpen?: () => void;
  /** Also shows the error and buttons of an entry that is being retried automatically. */
  showsRetryError?: boolean;
}

export function OutboxEntryCard({ entry, onOpen, showsRetryError }: Props): ReactElement {
  const { t } = useTranslation();
  const { phase, uploadPercent, error } = useAppSelector(
    (state) => selectEntryStatus(state, entry),
    shallowEqual,
  );
  const title = t(`outbox.entryTitles.${entry.kind}`, { name: entry.lead.customerName });

  return (
    <Card style={styles.card}>
      <ListRow
        title={title}
        subtitle={t(`outbox.phases.${phase}`, { percent: formatPercent(uploadPercent ?? 0) })}
        start={<IconCircle {...PHASE_ICONS[phase]} />}
        onPress={onOpen}
      />
      {uploadPercent !== undefined && (
        <View style={styles.details}>
          <ProgressBar label={title} percent={uploadPercent} />
        </View>
      )}
      {error && (phase === "failed" || showsRetryError) && (
        <View style={styles.details}>
          <AppText variant="caption" color={colors.text}>
            {getErrorMessage(error)}
          </AppText>
          <OutboxEntryActions entry={entry} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.xs },
  details: { gap: spacing.md, paddingBottom: spacing.md },
});
