import type { LeadEvent, LeadEventType } from "../../api/generated";
import type { LeadRecord } from "../../sync/records";

/** The follow-up that caused a "follow_up_started" event stands for it in the timeline. */
export type TimelineEvent = LeadEvent & { type: Exclude<LeadEventType, "follow_up_started"> };
export type TimelineFollowUp = LeadRecord["followUps"][number];
type TimelineItem = TimelineEvent | TimelineFollowUp;

function isTimelineEvent(event: LeadEvent): event is TimelineEvent {
  return event.type !== "follow_up_started";
}

/** Merges events and follow-ups, newest first. */
export function buildTimeline({
  events,
  followUps,
}: Pick<LeadRecord, "events" | "followUps">): TimelineItem[] {
  // An unsynced follow-up has the phone's time, which may be wrong, so it is not sorted by time.
  const unsyncedFollowUps = followUps.filter(({ syncState }) => syncState !== "synced");
  const syncedItems = [
    ...events.filter(isTimelineEvent),
    ...followUps.filter(({ syncState }) => syncState === "synced"),
  ].sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt));
  return [...syncedItems, ...unsyncedFollowUps].reverse();
}
