import { useListNotificationsQuery } from "../../api/generated";

export function useUnreadCount(): number {
  return useListNotificationsQuery({ limit: 1 }).data?.unreadCount ?? 0;
}
