import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { VehicleType } from "../../../api/generated";
import { getWheelCounts } from "../../../utils/leads/tyreLayouts";
import { Chip } from "../../common/Chip";
import { ChipRow } from "../../common/ChipRow";
import { Field } from "../../forms/Field";

interface Props {
  vehicleType: VehicleType;
  value: number;
  onChange: (wheelCount: number) => void;
}

export function WheelCountPicker({ vehicleType, value, onChange }: Props): ReactElement | null {
  const { t } = useTranslation();
  const wheelCounts = getWheelCounts(vehicleType);
  if (wheelCounts.length === 1) return null;
  return (
    <Field label={t("tyres.wheelCount")}>
      <ChipRow>
        {wheelCounts.map((wheelCount) => (
          <Chip
            key={wheelCount}
            role="radio"
            label={String(wheelCount)}
            isSelected={wheelCount === value}
            onPress={() => onChange(wheelCount)}
          />
        ))}
      </ChipRow>
    </Field>
  );
}
