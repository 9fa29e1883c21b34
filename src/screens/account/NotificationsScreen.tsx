import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useMarkNotificationsReadMutation } from "../../api/generated";
import { useNotificationPagesInfiniteQuery } from "../../api/pagedApi";
import { Screen } from "../../components/common/Screen";
import { SectionHeader } from "../../components/common/SectionHeader";
import { EmptyState } from "../../components/feedback/EmptyState";
import { PagedListView } from "../../components/feedback/PagedListView";
import { RowCardSkeleton } from "../../components/feedback/RowCardSkeleton";
import { NotificationCard } from "../../components/notifications/NotificationCard";
import { NotificationPermissionCard } from "../../components/notifications/NotificationPermissionCard";
import { useOpenNotification } from "../../hooks/notifications/useOpenNotification";
import { useUnreadCount } from "../../hooks/notifications/useUnreadCount";
import { usePagedList } from "../../hooks/sync/usePagedList";
import { showErrorToast } from "../../utils/errorMessages";

export function NotificationsScreen(): ReactElement {
  const { t } = useTranslation();
  const list = usePagedList(useNotificationPagesInfiniteQuery({}));
  const unreadCount = useUnreadCount();
  const openNotification = useOpenNotification();
  const [markRead] = useMarkNotificationsReadMutation();

  function markAllRead(): void {
    markRead({ readInput: { ids: null } })
      .unwrap()
      .catch(showErrorToast);
  }

  return (
    <Screen title={t("profile.notifications")}>
      <PagedListView
        list={list}
        header={
          <>
            <NotificationPermissionCard />
            {unreadCount > 0 && list.data && (
              <SectionHeader
                title={t("notifications.unreadCount", { unreadCount })}
                action={{
                  label: t("notifications.markAllRead"),
                  icon: "checkmark-done",
                  onPress: markAllRead,
                }}
              />
            )}
          </>
        }
        renderItem={({ item }) => (
          <NotificationCard notification={item} onOpen={openNotification} />
        )}
        skeleton={<RowCardSkeleton />}
        emptyState={
          <EmptyState
            icon="notifications"
            title={t("notifications.emptyTitle")}
            message={t("notifications.emptyMessage")}
          />
        }
      />
    </Screen>
  );
}
