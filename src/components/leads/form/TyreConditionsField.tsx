import { type ComponentProps, type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { VehicleType } from "../../../api/generated";
import { colors, spacing } from "../../../constants/theme";
import { type LeadForm, setTyreLayout } from "../../../hooks/leads/useLeadForm";
import { useTreadText, useTyreConditions } from "../../../hooks/leads/useTyreConditions";
import { parseTreadMm } from "../../../utils/inputParsers";
import { joinCaption } from "../../../utils/leads/leadSummary";
import { getTyreLabel, getTyreLayout } from "../../../utils/leads/tyreLayouts";
import { AppText } from "../../common/AppText";
import { Card } from "../../common/Card";
import { SectionHeader } from "../../common/SectionHeader";
import { Field } from "../../forms/Field";
import { TyreDiagram } from "../diagram/TyreDiagram";
import { TyreMarker } from "../diagram/TyreMarker";
import { TyreEditor } from "./TyreEditor";
import { WheelCountPicker } from "./WheelCountPicker";

interface Props {
  form: LeadForm;
  vehicleType: VehicleType;
}

export function TyreConditionsField({ form, vehicleType }: Props): ReactElement {
  const { t } = useTranslation();
  const { conditions, errors, updateTyre, markRemainingGood } = useTyreConditions(form);
  const [selectedPosition, setSelectedPosition] = useState<string | null>(null);
  const wheelCount = conditions.length;
  const slots = getTyreLayout(vehicleType, wheelCount).flat();
  const labels = slots.map(getTyreLabel);
  const selectedIndex = Math.max(
    0,
    slots.findIndex(({ position }) => position === selectedPosition),
  );

  // The tread error of the selected tyre is shown on its own input.
  const treadErrors = labels.map((label, index) => {
    const message = index !== selectedIndex && errors?.[index]?.treadMm?.message;
    return message ? joinCaption(label, message) : undefined;
  });
  const conditionErrors = slots.map((_, index) => errors?.[index]?.condition?.message);
  const error = [errors?.message, ...conditionErrors, ...treadErrors].find(Boolean);

  // The header is inside the field, so that the scroll to an error shows "Mark the rest good".
  return (
    <Field error={error}>
      <View style={styles.section}>
        <SectionHeader
          title={t("tyres.title")}
          action={
            conditions.includes(null)
              ? { label: t("tyres.markRestGood"), onPress: markRemainingGood }
              : undefined
          }
        />
        <WheelCountPicker
          vehicleType={vehicleType}
          value={wheelCount}
          onChange={(newCount) => setTyreLayout(form, vehicleType, newCount)}
        />
        <Card style={[styles.card, error !== undefined && styles.invalid]}>
          <AppText variant="small" tone={error ? "primary" : undefined} isCentered>
            {t("tyres.hint")}
          </AppText>
          <TyreDiagram
            vehicleType={vehicleType}
            wheelCount={wheelCount}
            renderTyre={(placement, index) => (
              <FormTyreMarker
                form={form}
                index={index}
                placement={placement}
                condition={conditions[index] ?? null}
                isSelected={index === selectedIndex}
                isInvalid={conditionErrors[index] !== undefined}
                onPress={() => setSelectedPosition(placement.slot.position)}
              />
            )}
          />
          <TyreEditor
            form={form}
            index={selectedIndex}
            label={labels[selectedIndex]}
            condition={conditions[selectedIndex] ?? null}
            treadError={errors?.[selectedIndex]?.treadMm?.message}
            onChange={(changes) => updateTyre(selectedIndex, changes)}
          />
        </Card>
      </View>
    </Field>
  );
}

interface MarkerProps extends Omit<ComponentProps<typeof TyreMarker>, "treadMm"> {
  form: LeadForm;
  index: number;
}

/** Subscribes to one tread depth, so that typing it re-renders this marker and not the diagram. */
function FormTyreMarker({ form, index, ...props }: MarkerProps): ReactElement {
  return <TyreMarker {...props} treadMm={parseTreadMm(useTreadText(form, index))} />;
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  card: { padding: spacing.md },
  invalid: { boxShadow: `0 0 0 2px ${colors.primary}` },
});
