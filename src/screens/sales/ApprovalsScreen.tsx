import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "../../components/common/Screen";
import { SectionHeader } from "../../components/common/SectionHeader";
import { EmptyState } from "../../components/feedback/EmptyState";
import { PagedListView } from "../../components/feedback/PagedListView";
import { LeadCardSkeleton } from "../../components/leads/LeadCardSkeleton";
import { SaleCard } from "../../components/sales/SaleCard";
import { useSaleList } from "../../hooks/sync/useSaleList";
import { useOnlineList } from "../../hooks/useOnlineList";

export function ApprovalsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const list = useOnlineList(useSaleList({ status: "pending", sort: "oldest" }));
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
