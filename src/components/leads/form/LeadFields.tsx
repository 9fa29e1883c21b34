import { memo, type ReactElement } from "react";
import { Controller } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { LeadForm } from "../../../hooks/leads/useLeadForm";
import { SectionHeader } from "../../common/SectionHeader";
import { WrapRow } from "../../common/WrapRow";
import { Notice } from "../../feedback/Notice";
import { Field } from "../../forms/Field";
import { FormTextField } from "../../forms/FormTextField";
import { PHONE_FIELD_PROPS } from "../../forms/TextField";
import { PhotoField } from "../../media/PhotoField";
import { CategoryTiles } from "../CategoryTiles";
import { TyresSection } from "./TyresSection";
import { VehicleTypeField } from "./VehicleTypeField";

interface Props {
  form: LeadForm;
  isDuplicate?: boolean;
}

/** The fields of New lead and Edit lead. Each subscribes to its own value only. */
export const LeadFields = memo(function LeadFields({ form, isDuplicate }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t("leadForm.customer")} />
      <FormTextField
        form={form}
        name="customerName"
        nextName="customerPhone"
        label={t("common.name")}
        autoCapitalize="words"
        autoComplete="off"
      />
      <FormTextField
        {...PHONE_FIELD_PROPS}
        form={form}
        name="customerPhone"
        label={t("common.mobileNumber")}
        hint={t("leadForm.dealerWillCall")}
        autoComplete="off"
        enterKeyHint="done"
      />

      <SectionHeader title={t("leadForm.vehicle")} />
      <VehicleTypeField form={form} />
      <WrapRow>
        <FormTextField
          form={form}
          name="regNumber"
          nextName="makeModel"
          label={t("leadForm.regNumber")}
          autoCapitalize="characters"
          autoComplete="off"
          isLeftToRight
          style={styles.regNumber}
        />
        <FormTextField
          form={form}
          name="makeModel"
          label={t("leadForm.makeModel")}
          placeholder={t("common.optional")}
          autoCapitalize="words"
          enterKeyHint="done"
        />
      </WrapRow>
      {isDuplicate && (
        <Notice
          tone="warning"
          icon="warning"
          title={t("leadForm.duplicateTitle")}
          message={t("leadForm.duplicateMessage")}
        />
      )}
      <Controller
        control={form.control}
        name="vehiclePhoto"
        render={({ field, fieldState }) => (
          <PhotoField
            subject="vehicle"
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />

      <TyresSection form={form} />

      <SectionHeader title={t("leadForm.interest")} />
      <Controller
        control={form.control}
        name="category"
        render={({ field, fieldState }) => (
          <Field error={fieldState.error?.message}>
            <CategoryTiles value={field.value} onChange={field.onChange} />
          </Field>
        )}
      />
      <FormTextField
        form={form}
        name="notes"
        label={t("leadForm.notes")}
        placeholder={t("common.optional")}
        multiline
      />
    </>
  );
});

const styles = StyleSheet.create({
  regNumber: { fontWeight: "700" },
});
