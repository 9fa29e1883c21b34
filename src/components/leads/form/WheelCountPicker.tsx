import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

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
          <View key={wheelCount} style={styles.cell}>
            <Chip
              role="radio"
              label={String(wheelCount)}
              isSelected={wheelCount === value}
              onPress={() => onChange(wheelCount)}
            />
          </View>
        ))}
      </ChipRow>
    </Field>
  );
}

const styles = StyleSheet.create({
  // Four columns: seven 48 dp targets do not fit in one row.
  cell: { width: "22.5%" },
});
