import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { SetupStatus } from "../../api/generated";
import { colors, spacing } from "../../constants/theme";
import { useOpenSetupStep } from "../../hooks/admin/useOpenSetupStep";
import { getNextSetupStep, SETUP_STEPS, type SetupStep } from "../../utils/admin/setupSteps";
import { AppText } from "../common/AppText";
import { Badge } from "../common/Badge";
import { Button } from "../common/Button";
import { Card } from "../common/Card";
import { Icon } from "../common/Icon";
import { SetupProgress } from "./SetupProgress";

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
      {isDone && <Icon name="checkmark-circle" tone="success" />}
      {isNext && <Icon name="radio-button-on" tone="primary" />}
      {!isDone && !isNext && <Icon name="ellipse-outline" color={colors.inputBorder} />}
      <AppText variant={isNext ? "label" : "caption"} isBold={isNext} style={styles.label}>
        {t(`setup.steps.${step}`)}
      </AppText>
      {isDone && <Badge label={t("setup.done")} tone="success" />}
    </View>
  );
}

const styles = StyleSheet.create({
  step: { alignItems: "center", flexDirection: "row", gap: spacing.sm, paddingVertical: 2 },
  label: { flex: 1 },
  button: { marginTop: spacing.xs },
});
