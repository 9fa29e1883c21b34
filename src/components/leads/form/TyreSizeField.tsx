import { type ReactElement, useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { VehicleType } from "../../../api/generated";
import type { LeadForm } from "../../../hooks/leads/useLeadForm";
import { embedLeftToRight } from "../../../utils/formatValues";
import { TYRE_SIZE_SUGGESTIONS } from "../../../utils/leads/leadOptions";
import { Chip } from "../../common/Chip";
import { ChipRow } from "../../common/ChipRow";
import { Field } from "../../forms/Field";
import { FormTextField } from "../../forms/FormTextField";

interface Props {
  form: LeadForm;
  vehicleType: VehicleType;
}

export function TyreSizeField({ form, vehicleType }: Props): ReactElement {
  const { t } = useTranslation();
  const tyreSize = useWatch({ control: form.control, name: "tyreSize" });
  // Keeps the input open while its text is empty or passes through a suggested size.
  const [isTyping, setIsTyping] = useState(false);
  const suggestions = TYRE_SIZE_SUGGESTIONS[vehicleType];
  const isOtherSize = isTyping || (tyreSize !== "" && !suggestions.includes(tyreSize));

  function setTyreSize(size: string): void {
    form.setValue("tyreSize", size, { shouldDirty: true, shouldValidate: true });
  }

  function toggleSuggestion(size: string): void {
    setTyreSize(size === tyreSize && !isOtherSize ? "" : size);
    setIsTyping(false);
  }

  function openInput(): void {
    if (!isOtherSize) setTyreSize("");
    setIsTyping(true);
  }

  return (
    <Field label={t("tyres.size")}>
      <ChipRow>
        {suggestions.map((size) => (
          <Chip
            key={size}
            role="radio"
            label={embedLeftToRight(size)}
            isSelected={size === tyreSize && !isOtherSize}
            onPress={() => toggleSuggestion(size)}
          />
        ))}
        <Chip
          role="radio"
          label={t("tyres.otherSize")}
          isSelected={isOtherSize}
          onPress={openInput}
        />
      </ChipRow>
      {isOtherSize && (
        <FormTextField
          form={form}
          name="tyreSize"
          aria-label={t("tyres.size")}
          autoCapitalize="characters"
          autoFocus={isTyping}
          enterKeyHint="done"
          isLeftToRight
          onFocus={openInput}
        />
      )}
    </Field>
  );
}
