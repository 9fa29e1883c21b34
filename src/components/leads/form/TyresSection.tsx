import { memo, type ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { LeadForm } from "../../../hooks/leads/useLeadForm";
import { SectionHeader } from "../../common/SectionHeader";
import { Notice } from "../../feedback/Notice";
import { TyreConditionsField } from "./TyreConditionsField";
import { TyreSizeField } from "./TyreSizeField";

export const TyresSection = memo(function TyresSection({ form }: { form: LeadForm }): ReactElement {
  const { t } = useTranslation();
  const vehicleType = useWatch({ control: form.control, name: "vehicleType" });
  if (!vehicleType) {
    return (
      <>
        <SectionHeader title={t("tyres.title")} />
        <Notice tone="neutral" icon="tyre" message={t("tyres.chooseVehicleFirst")} />
      </>
    );
  }
  return (
    <>
      <TyreConditionsField form={form} vehicleType={vehicleType} />
      <TyreSizeField form={form} vehicleType={vehicleType} />
    </>
  );
});
