import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useReviewSale } from "../../hooks/sales/useReviewSale";
import { useIsOnline } from "../../hooks/sync/useIsOnline";
import { useSheet } from "../../hooks/useSheet";
import type { SaleRecord } from "../../sync/records";
import { ActionBar } from "../common/ActionBar";
import { Button } from "../common/Button";
import { ConfirmSheet } from "../feedback/ConfirmSheet";
import { Notice } from "../feedback/Notice";
import { ReasonSheet } from "../forms/ReasonSheet";

const REJECT_REASONS = [
  "unreadableInvoice",
  "unclearPhotos",
  "invoiceMismatch",
  "duplicateSale",
  "wrongSerial",
] as const;

/** Approve and Reject. The sheets stay mounted offline, so a lost connection keeps a typed reason. */
export function ReviewActions({ sale }: { sale: SaleRecord }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const reviewSale = useReviewSale(sale.id);
  const [approveSheet, openApproveSheet] = useSheet();
  const [rejectSheet, openRejectSheet] = useSheet();
  return (
    <>
      {isOnline ? (
        <ActionBar>
          <Button
            label={t("common.reject")}
            icon="close"
            variant="outlined"
            onPress={openRejectSheet}
          />
          <Button
            label={t("common.approve")}
            icon="checkmark"
            tone="success"
            onPress={openApproveSheet}
          />
        </ActionBar>
      ) : (
        <ActionBar>
          <Notice
            tone="neutral"
            icon="cloud-offline-outline"
            title={t("states.needsConnectionTitle")}
            message={t("states.needsConnectionMessage")}
          />
        </ActionBar>
      )}
      <ConfirmSheet
        {...approveSheet}
        title={t("saleReview.approveTitle")}
        message={t("saleReview.approveMessage")}
        confirmLabel={t("common.approve")}
        tone="success"
        onConfirm={() => reviewSale({ decision: "approve" })}
      >
        {sale.warnings.map(({ type, serial }) => (
          <Notice
            key={type}
            tone="warning"
            icon="warning"
            title={t(`saleReview.warnings.${type}`, { serial })}
          />
        ))}
        <Notice
          tone={sale.points > 0 ? "success" : "neutral"}
          icon="star"
          title={t("saleReview.pointsCredit", { name: sale.expertName, count: sale.points })}
          message={sale.isBrandTyre ? null : t("saleForm.otherBrandHint")}
        />
      </ConfirmSheet>
      <ReasonSheet
        {...rejectSheet}
        title={t("saleReview.rejectTitle")}
        subtitle={t("saleReview.rejectMessage", { name: sale.recordedByName })}
        presets={REJECT_REASONS.map((reason) => t(`saleReview.rejectReasons.${reason}`))}
        confirmLabel={t("common.reject")}
        onConfirm={(reason) => reviewSale({ decision: "reject", reason })}
      />
    </>
  );
}
