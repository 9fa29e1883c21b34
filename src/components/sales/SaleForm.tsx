import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { ApiError } from "../../api/apiError";
import { spacing } from "../../constants/theme";
import { useSaleForm } from "../../hooks/sales/useSaleForm";
import { useIsDuplicateSerial } from "../../hooks/sales/useSerialCheck";
import { useDraft } from "../../hooks/sync/useDraft";
import { useSaveSale } from "../../hooks/sync/useSaveRecord";
import { useLeaveAfterSave } from "../../hooks/useLeaveAfterSave";
import { useShowSuccess } from "../../hooks/useShowSuccess";
import { matchesRoute } from "../../navigation/matchesRoute";
import type { LeadReference } from "../../sync/outboxEntry";
import { showErrorToast } from "../../utils/errorMessages";
import type { SaleFormValues } from "../../utils/sales/saleFormValues";
import { AppText } from "../common/AppText";
import { Button } from "../common/Button";
import { NumberPlate } from "../common/NumberPlate";
import { Notice } from "../feedback/Notice";
import { DiscardGuard } from "../forms/DiscardGuard";
import { FormScreen } from "../forms/FormScreen";
import { InvoiceFields } from "./InvoiceFields";
import { QuantityCard } from "./QuantityCard";
import { TyreProofField } from "./TyreProofField";

interface Props {
  lead: LeadReference;
  /** 0 when unknown; the submit button then names no points. */
  pointsPerTyre: number;
  initialValues: SaleFormValues;
  /** The failed outbox entry that the submission replaces. Its edits keep no draft. */
  entry?: { id: string; error: ApiError | null };
  replacesSaleId?: string | null;
  rejectReason?: string | null;
}

export function SaleForm({
  lead,
  pointsPerTyre,
  initialValues,
  entry,
  replacesSaleId,
  rejectReason,
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const leaveAfterSave = useLeaveAfterSave();
  const showSuccess = useShowSuccess();
  const saveSale = useSaveSale(entry?.id);
  const draft = useDraft<SaleFormValues>(entry ? null : `sale:${replacesSaleId ?? lead.id}`);
  const isDuplicateSerial = useIsDuplicateSerial(entry?.error);
  const form = useSaleForm({
    defaultValues: draft.initialValues ?? initialValues,
    initialError: entry?.error,
    isDuplicateSerial,
    onChange: draft.saveDraft,
  });
  const [isBrandTyre, quantity] = useWatch({
    control: form.control,
    name: ["isBrandTyre", "quantity"],
  });
  const points = isBrandTyre ? quantity * pointsPerTyre : 0;

  /** Replaces the previous attempt's detail screen if it is in the stack, and else this form. */
  function openSale(saleId: string): void {
    const previousParams = { saleId: entry?.id ?? replacesSaleId ?? saleId };
    const isInStack = navigation
      .getState()
      ?.routes.some((route) => matchesRoute(route, "SaleDetail", previousParams));
    leaveAfterSave(StackActions[isInStack ? "popTo" : "replace"]("SaleDetail", { saleId }));
  }

  const submitSale = form.handleSubmit(async (input) => {
    try {
      const saleId = await saveSale(lead, { ...input, replacesSaleId });
      draft.clearDraft();
      showSuccess(t("saleForm.saved"));
      openSale(saleId);
    } catch (error) {
      showErrorToast(error);
    }
  });

  return (
    <FormScreen
      form={form}
      title={t("saleForm.title")}
      caption={draft.isSaved ? t("common.draftSaved") : undefined}
      actions={
        <Button
          label={
            points > 0 ? t("saleForm.submitWithPoints", { count: points }) : t("saleForm.submit")
          }
          onPress={submitSale}
        />
      }
    >
      <View style={styles.customer}>
        <AppText variant="heading">{lead.customerName}</AppText>
        <NumberPlate regNumber={lead.regNumber} />
      </View>
      {rejectReason ? (
        <Notice
          tone="primary"
          icon="close-circle"
          title={t("saleReview.rejected")}
          message={rejectReason}
        />
      ) : null}
      <QuantityCard form={form} />
      <Notice tone="info" icon="information-circle" message={t("saleForm.serialHint")} />
      {Array.from({ length: quantity }, (_, index) => (
        <TyreProofField
          key={index}
          form={form}
          index={index}
          isLast={index === quantity - 1}
          isDuplicateSerial={isDuplicateSerial}
        />
      ))}
      <InvoiceFields form={form} />
      {entry && <DiscardGuard form={form} />}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  customer: {
    alignItems: "center",
    columnGap: spacing.md,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
  },
});
