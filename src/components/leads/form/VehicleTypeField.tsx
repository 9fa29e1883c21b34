import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { VehicleType } from "../../../api/generated";
import { type LeadForm, setTyreLayout } from "../../../hooks/leads/useLeadForm";
import { TYRE_SIZE_SUGGESTIONS, VEHICLE_TYPES } from "../../../utils/leads/leadOptions";
import { WrapRow } from "../../common/WrapRow";
import { ChoiceTile } from "../../forms/ChoiceTile";
import { Field } from "../../forms/Field";

export function VehicleTypeField({ form }: { form: LeadForm }): ReactElement {
  const { t } = useTranslation();
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name: "vehicleType" });

  function selectVehicleType(vehicleType: VehicleType): void {
    if (vehicleType === value) return;
    const hasSuggestedSize =
      value && TYRE_SIZE_SUGGESTIONS[value].includes(form.getValues("tyreSize"));
    if (hasSuggestedSize) form.setValue("tyreSize", "");
    setTyreLayout(form, vehicleType);
    onChange(vehicleType);
  }

  return (
    <Field error={error?.message}>
      <WrapRow columnCount={3} role="radiogroup" aria-label={t("leadForm.vehicle")}>
        {VEHICLE_TYPES.map((vehicleType) => (
          <ChoiceTile
            key={vehicleType}
            label={t(`vehicleTypes.${vehicleType}`)}
            icon={`vehicle-${vehicleType}`}
            isSelected={vehicleType === value}
            onPress={() => selectVehicleType(vehicleType)}
          />
        ))}
      </WrapRow>
    </Field>
  );
}
