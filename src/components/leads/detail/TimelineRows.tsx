import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useClockValue } from "../../../hooks/leads/useClockValue";
import { getToday } from "../../../utils/dates";
import { formatDate, formatDateTime, formatRelativeDate } from "../../../utils/formatDates";
import { getFollowUpUrgency, joinCaption } from "../../../utils/leads/leadSummary";
import type { TimelineEvent, TimelineFollowUp } from "../../../utils/leads/leadTimeline";
import { AppText } from "../../common/AppText";
import { IconCircle } from "../../common/IconCircle";
import { ListRow } from "../../common/ListRow";
import { SyncBadge } from "../../sync/SyncBadge";
import { CaptionRow } from "../CaptionRow";
import {
  type Appearance,
  CATEGORY_APPEARANCE,
  FOLLOW_UP_MODE_ICONS,
  URGENCY_APPEARANCE,
} from "../leadAppearance";

const EVENT_APPEARANCE: Record<TimelineEvent["type"], Appearance> = {
  created: { icon: "add", tone: "neutral" },
  allotted: { icon: "storefront", tone: "neutral" },
  dealer_removed: { icon: "storefront-outline", tone: "warning" },
  category_changed: { icon: "thermometer", tone: "neutral" },
  details_edited: { icon: "create", tone: "neutral" },
  sale_submitted: { icon: "receipt", tone: "warning" },
  sale_approved: { icon: "trophy", tone: "success" },
  sale_rejected: { icon: "close-circle", tone: "primary" },
  closed_as_lost: { icon: "archive", tone: "neutral" },
  reopened: { icon: "refresh", tone: "info" },
};

export function EventRow({ event }: { event: TimelineEvent }): ReactElement {
  const { t } = useTranslation();
  const { type, category, dealerName, reason } = event;
  const title = t(`leadEvents.${type}`, {
    dealer: dealerName,
    category: category && t(`categories.${category}`),
  });
  return (
    <ListRow
      title={joinCaption(title, reason)}
      start={
        <IconCircle {...(category ? CATEGORY_APPEARANCE[category] : EVENT_APPEARANCE[type])} />
      }
    >
      <CaptionRow parts={[event.actorName, formatDateTime(event.createdAt)]} />
    </ListRow>
  );
}

export function FollowUpRow({ followUp }: { followUp: TimelineFollowUp }): ReactElement {
  const { t } = useTranslation();
  const { mode, note, authorName, createdAt, syncState } = followUp;
  return (
    <ListRow title={note} start={<IconCircle icon={FOLLOW_UP_MODE_ICONS[mode]} tone="info" />}>
      <CaptionRow parts={[t(`followUpModes.${mode}`), authorName, formatDateTime(createdAt)]} />
      <SyncBadge syncState={syncState} />
    </ListRow>
  );
}

export function NextFollowUpRow({ dueDate }: { dueDate: string }): ReactElement {
  const { t } = useTranslation();
  const urgency = getFollowUpUrgency(dueDate, useClockValue(getToday));
  const appearance = URGENCY_APPEARANCE[urgency ?? "due"];
  return (
    <ListRow title={t("followUp.next")} start={<IconCircle {...appearance} />}>
      {urgency ? (
        <AppText variant="label" tone={appearance.tone}>
          {joinCaption(t(`followUp.${urgency}`), formatDate(dueDate))}
        </AppText>
      ) : (
        <AppText variant="caption">
          {t("followUp.reminder", { date: formatRelativeDate(dueDate) })}
        </AppText>
      )}
    </ListRow>
  );
}
