import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { SetupStatus } from "../../api/generated";
import { colors, radii, spacing, tones } from "../../constants/theme";
import { useOpenSetupStep } from "../../hooks/admin/useOpenSetupStep";
import { getNextSetupStep, SETUP_STEPS, type SetupStep } from "../../utils/admin/setupSteps";
import { AppText } from "../common/AppText";
import { Badge } from "../common/Badge";
import { Button } from "../common/Button";
import { Card } from "../common/Card";
import { IconCircle } from "../common/IconCircle";
import { SetupProgress } from "./SetupProgress";

const MARKER_SIZE = 28;

/** The steps from an empty database to a working programme, with a button for the next one. */
export function SetupChecklist({ status }: { status: SetupStatus }): ReactElement | null {
  const { t } = useTranslation();
  const openStep = useOpenSetupStep();
  const nextStep = getNextSetupStep(status);
  if (!nextStep) return null;
  return (
    <Card>
      <SetupProgress status={status} />
      {SETUP_STEPS.map((step) => (
        <StepRow key={step} step={step} isDone={status[step]} isNext={step === nextStep} />
      ))}
      <Button
        label={t(`setup.steps.${nextStep}`)}
        icon="arrow-forward"
        onPress={() => openStep(nextStep)}
        style={styles.button}
      />
    </Card>
  );
}

interface StepRowProps {
  step: SetupStep;
  isDone: boolean;
  isNext: boolean;
}

function StepRow({ step, isDone, isNext }: StepRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible style={styles.step}>
      {isDone ? (
        <IconCircle icon="checkmark" tone="success" size={MARKER_SIZE} />
      ) : (
        <View style={[styles.marker, isNext && styles.nextMarker]}>
          <AppText
            allowFontScaling={false}
            variant="label"
            color={isNext ? colors.onPrimary : tones.neutral.color}
            isBold
          >
            {SETUP_STEPS.indexOf(step) + 1}
          </AppText>
        </View>
      )}
      <AppText variant={isNext ? "label" : "caption"} isBold={isNext} style={styles.label}>
        {t(`setup.steps.${step}`)}
      </AppText>
      {isDone && <Badge label={t("setup.done")} tone="success" />}
    </View>
  );
}

const styles = StyleSheet.create({
  step: { alignItems: "center", flexDirection: "row", gap: spacing.md },
  marker: {
    alignItems: "center",
    backgroundColor: tones.neutral.tint,
    borderRadius: radii.round,
    height: MARKER_SIZE,
    justifyContent: "center",
    width: MARKER_SIZE,
  },
  nextMarker: { backgroundColor: colors.primary },
  label: { flex: 1 },
  button: { marginTop: spacing.xs },
});
