import type { ReactElement } from "react";
import { useController, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { SaleFormApi } from "../../hooks/sales/useSaleForm";
import { useSheet } from "../../hooks/useSheet";
import { getToday } from "../../utils/dates";
import { formatFullDate } from "../../utils/formatDates";
import { WrapRow } from "../common/WrapRow";
import { DateSheet } from "../forms/DateSheet";
import { FormTextField } from "../forms/FormTextField";
import { SelectField } from "../forms/SelectField";
import { InvoiceFileField } from "./InvoiceFileField";

export function InvoiceFields({ form }: { form: SaleFormApi }): ReactElement {
  const { t } = useTranslation();
  const [dateSheet, openDateSheet] = useSheet();
  const {
    field: { value: invoiceDate, onChange: setInvoiceDate },
    fieldState: { error: dateError },
  } = useController({ control: form.control, name: "invoiceDate" });
  const { isSubmitted, isSubmitSuccessful } = useFormState({ control: form.control });
  return (
    <>
      <FormTextField
        form={form}
        name="invoiceNumber"
        nextName="amount"
        label={t("sale.invoiceNumber")}
        autoCapitalize="characters"
        autoComplete="off"
        isLeftToRight
      />
      <WrapRow style={isSubmitted && !isSubmitSuccessful && styles.stacked}>
        <SelectField
          label={t("sale.invoiceDate")}
          icon="calendar-outline"
          value={formatFullDate(invoiceDate)}
          error={dateError?.message}
          onPress={openDateSheet}
        />
        <FormTextField
          form={form}
          name="amount"
          label={t("sale.amount")}
          prefix="₹"
          enterKeyHint="done"
          inputMode="decimal"
          isLeftToRight
        />
      </WrapRow>
      <InvoiceFileField form={form} />
      <DateSheet
        {...dateSheet}
        title={t("sale.invoiceDate")}
        selectedDate={invoiceDate}
        maxDate={getToday()}
        onSelect={setInvoiceDate}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // An error that appears and clears with each keystroke would otherwise rewrap the row.
  stacked: { flexDirection: "column", flexWrap: "nowrap" },
});
