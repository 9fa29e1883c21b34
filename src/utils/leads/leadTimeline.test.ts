import { buildFollowUp } from "../../../dev/api/factories";
import type { LeadEvent } from "../../api/generated";
import type { SyncState } from "../../sync/records";
import { buildTimeline } from "./leadTimeline";

function buildEvent(
  id: number,
  type: LeadEvent["type"],
  createdAt = "2026-06-15T06:00:00Z",
): LeadEvent {
  const details = { actorName: null, dealerName: null, category: null, reason: null };
  return { id, type, createdAt, status: "allotted", ...details };
}

function buildLoggedFollowUp(syncState: SyncState, createdAt: string) {
  return { ...buildFollowUp({ id: syncState, createdAt }), syncState };
}

function listIds(events: LeadEvent[], followUps: ReturnType<typeof buildLoggedFollowUp>[] = []) {
  return buildTimeline({ events, followUps }).map(({ id }) => id);
}

test("events and follow-ups are merged newest first", () => {
  const events = [buildEvent(1, "created"), buildEvent(2, "allotted", "2026-06-15T08:00:00Z")];
  expect(listIds(events, [buildLoggedFollowUp("synced", "2026-06-15T07:00:00Z")])).toEqual([
    2,
    "synced",
    1,
  ]);
});

test("of two events with one timestamp, the later one comes first", () => {
  expect(listIds([buildEvent(1, "created"), buildEvent(2, "allotted")])).toEqual([2, 1]);
});

test("an unsynced follow-up comes first although the phone's clock reads 1970", () => {
  const followUp = buildLoggedFollowUp("waiting", "1970-01-01T00:00:00Z");
  expect(listIds([buildEvent(1, "created")], [followUp])).toEqual(["waiting", 1]);
});

test("the status change of the first follow-up is not listed", () => {
  expect(listIds([buildEvent(1, "follow_up_started")])).toEqual([]);
});
