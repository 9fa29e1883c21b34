import { useRoute } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Chip } from "../../components/common/Chip";
import { ChipRow } from "../../components/common/ChipRow";
import { Screen } from "../../components/common/Screen";
import { EmptyState } from "../../components/feedback/EmptyState";
import { PagedListView } from "../../components/feedback/PagedListView";
import { LeadCardSkeleton } from "../../components/leads/LeadCardSkeleton";
import { SALE_STATUSES } from "../../components/sales/saleAppearance";
import { SaleCard } from "../../components/sales/SaleCard";
import { useOpenLeadsAction } from "../../hooks/sales/useOpenLeadsAction";
import { useSaleList } from "../../hooks/sync/useSaleList";
import type { RootScreenProps } from "../../navigation/types";

export function SalesScreen(): ReactElement {
  const { t } = useTranslation();
  const { params } = useRoute<RootScreenProps<"Sales">["route"]>();
  const [status, setStatus] = useState(params?.status);
  const sales = useSaleList({ status });
  const openLeadsAction = useOpenLeadsAction();

  const emptyState = status ? (
    <EmptyState
      icon="funnel-outline"
      tone="neutral"
      title={t("sale.emptyStatusTitle")}
      action={{
        label: t("common.clearFilters"),
        variant: "outlined",
        onPress: () => setStatus(undefined),
      }}
    />
  ) : (
    <EmptyState
      icon="receipt-outline"
      title={t("sale.emptyTitle")}
      message={t("sale.emptyMessage")}
      action={openLeadsAction}
    />
  );

  return (
    <Screen title={t("common.sales")}>
      <PagedListView
        list={sales}
        header={
          <ChipRow>
            {[undefined, ...SALE_STATUSES].map((option) => (
              <Chip
                key={option ?? "all"}
                role="radio"
                label={option ? t(`saleStatuses.${option}`) : t("common.all")}
                isSelected={status === option}
                onPress={() => setStatus(option)}
              />
            ))}
          </ChipRow>
        }
        renderItem={({ item }) => <SaleCard sale={item} />}
        skeleton={<LeadCardSkeleton />}
        emptyState={emptyState}
      />
    </Screen>
  );
}
