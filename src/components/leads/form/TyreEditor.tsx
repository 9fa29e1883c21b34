import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { TyreCondition } from "../../../api/generated";
import { spacing } from "../../../constants/theme";
import type { LeadForm } from "../../../hooks/leads/useLeadForm";
import { useTreadText } from "../../../hooks/leads/useTyreConditions";
import type { TyreValues } from "../../../utils/leads/leadForm";
import { TYRE_CONDITIONS } from "../../../utils/leads/leadOptions";
import { AppText } from "../../common/AppText";
import { ChoiceTile } from "../../forms/ChoiceTile";
import { TextField } from "../../forms/TextField";
import { CONDITION_APPEARANCE } from "../leadAppearance";

interface Props {
  form: LeadForm;
  index: number;
  label?: string;
  condition: TyreCondition | null;
  treadError?: string;
  onChange: (changes: Partial<TyreValues>) => void;
}

/** The condition tiles and tread input of the selected tyre. */
export function TyreEditor({
  form,
  index,
  label,
  condition,
  treadError,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation();
  const treadText = useTreadText(form, index);
  return (
    <>
      <AppText variant="heading">{label}</AppText>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {TYRE_CONDITIONS.map((option) => (
          <View key={option} style={styles.cell}>
            <ChoiceTile
              label={t(`tyreConditions.${option}`)}
              icon={CONDITION_APPEARANCE[option].icon}
              iconTone={CONDITION_APPEARANCE[option].tone}
              isInline
              isSelected={option === condition}
              onPress={() => onChange({ condition: option })}
            />
          </View>
        ))}
      </View>
      <TextField
        label={t("tyres.tread")}
        placeholder={t("common.optional")}
        inputMode="decimal"
        enterKeyHint="done"
        end={<AppText variant="caption">{t("tyres.treadUnit")}</AppText>}
        value={treadText}
        error={treadError}
        onChangeText={(treadMm) => onChange({ treadMm })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // Two columns in every language, so that the tiles fit on screen with the diagram.
  grid: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  cell: { flexGrow: 1, width: "48%" },
});
