import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { NETWORK_ERROR } from "../../api/apiError";
import { Screen } from "../../components/common/Screen";
import { SectionHeader } from "../../components/common/SectionHeader";
import { EmptyState } from "../../components/feedback/EmptyState";
import { PagedListView } from "../../components/feedback/PagedListView";
import { LeadCardSkeleton } from "../../components/leads/LeadCardSkeleton";
import { SaleCard } from "../../components/sales/SaleCard";
import { useIsOnline } from "../../hooks/sync/useIsOnline";
import { useSaleList } from "../../hooks/sync/useSaleList";

export function ApprovalsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const pendingSales = useSaleList({ status: "pending", sort: "oldest" });
  // A review needs a connection, so cached rows are not offered offline.
  const list = isOnline ? pendingSales : { ...pendingSales, data: undefined, error: NETWORK_ERROR };
  const allSalesAction = {
    label: t("saleReview.allSales"),
    onPress: () => navigation.navigate("Sales"),
  };
  return (
    <Screen title={t("tabs.approvals")}>
      <PagedListView
        list={list}
        header={
          list.data?.length ? (
            <SectionHeader title={t("saleReview.oldestFirst")} action={allSalesAction} />
          ) : null
        }
        renderItem={({ item }) => <SaleCard sale={item} />}
        skeleton={<LeadCardSkeleton />}
        emptyState={
          <EmptyState
            icon="checkmark-done"
            tone="success"
            title={t("saleReview.emptyTitle")}
            message={t("saleReview.emptyMessage")}
            action={{ ...allSalesAction, icon: "receipt-outline", variant: "outlined" }}
          />
        }
      />
    </Screen>
  );
}
