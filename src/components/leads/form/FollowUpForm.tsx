import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactElement, useEffect } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useSaveFollowUp } from "../../../hooks/sync/useSaveRecord";
import { useLeaveAfterSave } from "../../../hooks/useLeaveAfterSave";
import { useShowSuccess } from "../../../hooks/useShowSuccess";
import type { LeadReference, OutboxEntry } from "../../../sync/outboxEntry";
import { showErrorToast, showFormError } from "../../../utils/errorMessages";
import { formatRegistrationNumber } from "../../../utils/formatValues";
import {
  followUpSchema,
  type FollowUpValues,
  suggestNextDate,
} from "../../../utils/leads/followUpForm";
import { FOLLOW_UP_MODES, FOLLOW_UP_OUTCOMES } from "../../../utils/leads/leadOptions";
import { getVehicleName, joinCaption } from "../../../utils/leads/leadSummary";
import { applyPreset } from "../../../utils/presets";
import { Button } from "../../common/Button";
import { Chip } from "../../common/Chip";
import { ChipRow } from "../../common/ChipRow";
import { IconCircle } from "../../common/IconCircle";
import { ListRow } from "../../common/ListRow";
import { RowGroup } from "../../common/RowGroup";
import { SectionHeader } from "../../common/SectionHeader";
import { WrapRow } from "../../common/WrapRow";
import { ChoiceTile } from "../../forms/ChoiceTile";
import { DiscardGuard } from "../../forms/DiscardGuard";
import { FormScreen } from "../../forms/FormScreen";
import { FormTextField } from "../../forms/FormTextField";
import { FOLLOW_UP_MODE_ICONS } from "../leadAppearance";
import { NextDatePicker } from "./NextDatePicker";

const EDIT_OPTIONS = { shouldDirty: true, shouldTouch: true, shouldValidate: true };

interface Props {
  lead: LeadReference;
  defaultValues: FollowUpValues;
  /** The refused outbox entry that saving replaces. */
  failedEntry?: OutboxEntry;
}

export function FollowUpForm({ lead, defaultValues, failedEntry }: Props): ReactElement {
  const { t } = useTranslation();
  const leaveAfterSave = useLeaveAfterSave();
  const showSuccess = useShowSuccess();
  const saveFollowUp = useSaveFollowUp(failedEntry?.id);
  const form = useForm({ resolver: zodResolver(followUpSchema), defaultValues });
  const [mode, note, nextDate] = useWatch({
    control: form.control,
    name: ["mode", "note", "nextDate"],
  });
  const outcomes = FOLLOW_UP_OUTCOMES.map((outcome) => t(`followUpOutcomes.${outcome}`));

  useEffect(() => {
    if (failedEntry?.error) showFormError(form, failedEntry.error);
  }, [form, failedEntry]);

  function selectOutcome(outcome: string): void {
    form.setValue("note", applyPreset(note, outcome, outcomes), EDIT_OPTIONS);
    if (nextDate === null && !form.getFieldState("nextDate").isTouched) {
      form.setValue("nextDate", suggestNextDate(outcome));
    }
  }

  const submitFollowUp = form.handleSubmit((input) =>
    saveFollowUp(lead, input).then(() => {
      showSuccess(t("followUp.saved"));
      leaveAfterSave();
    }, showErrorToast),
  );

  return (
    <FormScreen
      form={form}
      title={t("followUp.title")}
      actions={<Button label={t("followUp.save")} onPress={submitFollowUp} />}
    >
      <RowGroup>
        <ListRow
          title={lead.customerName}
          subtitle={joinCaption(formatRegistrationNumber(lead.regNumber), getVehicleName(lead))}
          start={<IconCircle icon={`vehicle-${lead.vehicleType}`} tone="neutral" />}
        />
      </RowGroup>
      <WrapRow columnCount={3} role="radiogroup" aria-label={t("followUp.title")}>
        {FOLLOW_UP_MODES.map((option) => (
          <ChoiceTile
            key={option}
            label={t(`followUpModes.${option}`)}
            icon={FOLLOW_UP_MODE_ICONS[option]}
            isInline
            isSelected={option === mode}
            onPress={() => form.setValue("mode", option, EDIT_OPTIONS)}
          />
        ))}
      </WrapRow>

      <SectionHeader title={t("followUp.outcome")} />
      <ChipRow>
        {outcomes.map((outcome) => (
          <Chip
            key={outcome}
            role="radio"
            label={outcome}
            isSelected={note.startsWith(outcome)}
            onPress={() => selectOutcome(outcome)}
          />
        ))}
      </ChipRow>
      <FormTextField
        form={form}
        name="note"
        aria-label={t("followUp.outcome")}
        placeholder={t("leadForm.notes")}
        multiline
      />

      <SectionHeader title={t("followUp.next")} />
      <NextDatePicker
        value={nextDate}
        onChange={(date) => form.setValue("nextDate", date, EDIT_OPTIONS)}
      />
      <DiscardGuard form={form} />
    </FormScreen>
  );
}
