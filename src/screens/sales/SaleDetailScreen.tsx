import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ActionBar } from "../../components/common/ActionBar";
import { Button } from "../../components/common/Button";
import { IconCircle } from "../../components/common/IconCircle";
import { ListRow } from "../../components/common/ListRow";
import { RowGroup } from "../../components/common/RowGroup";
import { Screen } from "../../components/common/Screen";
import { ScreenScrollView } from "../../components/common/ScreenScrollView";
import { ResourceView } from "../../components/feedback/ResourceView";
import { ReversalAction } from "../../components/sales/ReversalAction";
import { ReviewActions } from "../../components/sales/ReviewActions";
import { SaleDetailRows } from "../../components/sales/SaleDetailRows";
import { SaleDetailSkeleton } from "../../components/sales/SaleDetailSkeleton";
import { SaleProofs } from "../../components/sales/SaleProofs";
import { SaleStatusCard } from "../../components/sales/SaleStatusCard";
import { SaleSummaryCard } from "../../components/sales/SaleSummaryCard";
import { SaleWarningNotice } from "../../components/sales/SaleWarningNotice";
import { useSaleDetail } from "../../hooks/sync/useSaleDetail";
import type { RootScreenProps } from "../../navigation/types";

/** One sale for every role. It is the review screen for a user whom the server allows to review. */
export function SaleDetailScreen({
  route,
  navigation,
}: RootScreenProps<"SaleDetail">): ReactElement {
  const { t } = useTranslation();
  const resource = useSaleDetail(route.params.saleId);
  const isReviewable = resource.data?.allowedActions.includes("review") ?? false;
  const queue = resource.data?.reviewQueue;
  const queuePosition = queue?.position
    ? t("attachments.position", { position: queue.position, total: queue.pendingCount })
    : undefined;

  return (
    <Screen title={t(isReviewable ? "saleReview.title" : "sale.title")} caption={queuePosition}>
      <ResourceView resource={resource} skeleton={<SaleDetailSkeleton />}>
        {(sale) => (
          <>
            <ScreenScrollView key={sale.id} onRefresh={resource.refetch}>
              {!isReviewable && <SaleStatusCard sale={sale} />}
              <SaleSummaryCard sale={sale} />
              {sale.warnings.map((warning) => (
                <SaleWarningNotice key={warning.type} warning={warning} />
              ))}
              <SaleProofs sale={sale} />
              <SaleDetailRows sale={sale} />
              {sale.isLeadVisible && (
                <RowGroup>
                  <ListRow
                    title={t("sale.viewLead")}
                    subtitle={sale.makeModel}
                    start={<IconCircle icon={`vehicle-${sale.vehicleType}`} tone="neutral" />}
                    onPress={() =>
                      navigation.navigate("LeadDetail", { leadId: sale.leadId }, { pop: true })
                    }
                  />
                </RowGroup>
              )}
            </ScreenScrollView>
            {isReviewable && <ReviewActions sale={sale} />}
            {sale.allowedActions.includes("reverse") && <ReversalAction sale={sale} />}
            {sale.allowedActions.includes("resubmit") && (
              <ActionBar>
                <Button
                  label={t("sale.resubmit")}
                  icon="create-outline"
                  onPress={() =>
                    navigation.navigate("RecordSale", {
                      leadId: sale.leadId,
                      replacesSaleId: sale.id,
                    })
                  }
                />
              </ActionBar>
            )}
          </>
        )}
      </ResourceView>
    </Screen>
  );
}
