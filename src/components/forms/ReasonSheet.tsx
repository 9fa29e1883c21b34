import { zodResolver } from "@hookform/resolvers/zod";
import { t as translate } from "i18next";
import type { ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { MAX_NOTE_LENGTH } from "../../constants/limits";
import { getErrorMessage } from "../../utils/errorMessages";
import { createRequiredTextSchema } from "../../utils/fieldSchemas";
import { applyPreset } from "../../utils/presets";
import { Button } from "../common/Button";
import { Chip } from "../common/Chip";
import { ChipRow } from "../common/ChipRow";
import { Sheet, type SheetState } from "../common/Sheet";
import { FormTextField } from "./FormTextField";

const reasonSchema = z.object({
  reason: createRequiredTextSchema(MAX_NOTE_LENGTH, () => translate("common.reasonRequired")),
});

interface FormProps {
  presets: string[];
  confirmLabel: string;
  /** A rejection is shown on the field and keeps the text. */
  onConfirm: (reason: string) => Promise<unknown>;
}

interface Props extends SheetState, FormProps {
  title: string;
  subtitle?: string;
}

/** Confirms an action that needs a reason, and closes when `onConfirm` resolves. */
export function ReasonSheet({ presets, confirmLabel, onConfirm, ...sheet }: Props): ReactElement {
  return (
    <Sheet {...sheet}>
      <ReasonForm
        presets={presets}
        confirmLabel={confirmLabel}
        onConfirm={(reason) => onConfirm(reason).then(sheet.onClose)}
      />
    </Sheet>
  );
}

function ReasonForm({ presets, confirmLabel, onConfirm }: FormProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(reasonSchema), defaultValues: { reason: "" } });
  const text = useWatch({ control: form.control, name: "reason" });
  const submitReason = form.handleSubmit(({ reason }) =>
    onConfirm(reason).catch((error) =>
      form.setError("reason", { message: getErrorMessage(error) }),
    ),
  );
  return (
    <>
      <ChipRow>
        {presets.map((preset) => (
          <Chip
            key={preset}
            role="radio"
            label={preset}
            isSelected={text.startsWith(preset)}
            onPress={() =>
              form.setValue("reason", applyPreset(text, preset, presets), { shouldValidate: true })
            }
          />
        ))}
      </ChipRow>
      <FormTextField form={form} name="reason" label={t("common.reason")} multiline />
      <Button label={confirmLabel} onPress={submitReason} />
    </>
  );
}
