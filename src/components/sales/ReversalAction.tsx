import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useReverseSaleMutation } from "../../api/generated";
import { useSheet } from "../../hooks/useSheet";
import { useShowSuccess } from "../../hooks/useShowSuccess";
import type { SaleRecord } from "../../sync/records";
import { ActionBar } from "../common/ActionBar";
import { Button } from "../common/Button";
import { ReasonSheet } from "../forms/ReasonSheet";

const REVERSAL_REASONS = ["tyresReturned", "invoiceCancelled", "approvedByMistake"] as const;

export function ReversalAction({ sale }: { sale: SaleRecord }): ReactElement {
  const { t } = useTranslation();
  const showSuccess = useShowSuccess();
  const [reverseSale] = useReverseSaleMutation();
  const [sheet, openSheet] = useSheet();

  async function reversePoints(reason: string): Promise<void> {
    await reverseSale({ saleId: sale.id, reversalInput: { reason } }).unwrap();
    showSuccess(t("points.reversed"));
  }

  return (
    <>
      <ActionBar>
        <Button
          label={t("reversal.action")}
          icon="arrow-undo"
          variant="outlined"
          onPress={openSheet}
        />
      </ActionBar>
      <ReasonSheet
        {...sheet}
        title={t("reversal.action")}
        subtitle={t("reversal.message", { name: sale.expertName, count: sale.points })}
        presets={REVERSAL_REASONS.map((reason) => t(`reversal.reasons.${reason}`))}
        confirmLabel={t("reversal.action")}
        onConfirm={reversePoints}
      />
    </>
  );
}
