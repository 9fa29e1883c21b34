import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useAuditEventPagesInfiniteQuery } from "../../api/pagedApi";
import { AuditEventCard } from "../../components/admin/AuditEventCard";
import { Screen } from "../../components/common/Screen";
import { EmptyState } from "../../components/feedback/EmptyState";
import { PagedListView } from "../../components/feedback/PagedListView";
import { RowCardSkeleton } from "../../components/feedback/RowCardSkeleton";
import { useOnlineList } from "../../hooks/useOnlineList";
import { usePagedList } from "../../hooks/sync/usePagedList";
import type { RootScreenProps } from "../../navigation/types";

export function AuditLogScreen({ route }: RootScreenProps<"AuditLog">): ReactElement {
  const { t } = useTranslation();
  const list = useOnlineList(usePagedList(useAuditEventPagesInfiniteQuery(route.params ?? {})));
  return (
    <Screen title={t("auditLog.title")}>
      <PagedListView
        list={list}
        renderItem={({ item }) => <AuditEventCard event={item} />}
        skeleton={<RowCardSkeleton />}
        emptyState={
          <EmptyState
            icon="time-outline"
            title={t("auditLog.emptyTitle")}
            message={t("auditLog.emptyMessage")}
          />
        }
      />
    </Screen>
  );
}
