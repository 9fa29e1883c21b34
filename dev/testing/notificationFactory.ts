import type { NotificationItem } from "../../src/api/generated";
import type { FakeApi } from "../api/FakeApi";

let createdCount = 0;

export function buildNotification({ params = {}, ...overrides } = {}): NotificationItem {
  createdCount += 1;
  return {
    id: `notification-${createdCount}`,
    type: "lead_allotted",
    params: { customerName: "Anita", points: null, reason: null, dueDate: null, ...params },
    leadId: null,
    saleId: null,
    createdAt: new Date().toISOString(),
    readAt: null,
    ...overrides,
  };
}

/** Makes `api` return `items`, newest first, from GET /notifications. */
export function setNotifications(api: FakeApi, items: NotificationItem[]) {
  const unreadCount = items.filter(({ readAt }) => readAt === null).length;
  api.setResponse("GET /notifications", { items, nextCursor: null, unreadCount });
}
