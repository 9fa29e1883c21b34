import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { clearFilters } from "../../../utils/leads/leadFilters";
import { Button } from "../../common/Button";
import { ChipRow } from "../../common/ChipRow";
import { Sheet } from "../../common/Sheet";
import { WrapRow } from "../../common/WrapRow";
import { Field } from "../../forms/Field";
import { listFilterGroups } from "./filterOptions";
import { LeadFilterChip, type LeadFiltersProps } from "./LeadFilterChip";

interface Props extends LeadFiltersProps {
  onClose: () => void;
}

/** Open while mounted. Choices take effect on Apply. */
export function LeadFilterSheet({ filters, onChange, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const [pendingFilters, setPendingFilters] = useState(filters);

  function applyFilters(appliedFilters: Props["filters"]): void {
    onClose();
    onChange(appliedFilters);
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t("common.filters")}
      footer={
        <WrapRow>
          <Button
            label={t("common.reset")}
            variant="outlined"
            onPress={() => applyFilters(clearFilters(filters))}
          />
          <Button label={t("common.apply")} onPress={() => applyFilters(pendingFilters)} />
        </WrapRow>
      }
    >
      {listFilterGroups().map(({ title, options }) => (
        <Field key={title} label={title}>
          <ChipRow>
            {options.map((option) => (
              <LeadFilterChip
                key={String(option.value)}
                option={option}
                filters={pendingFilters}
                onChange={setPendingFilters}
              />
            ))}
          </ChipRow>
        </Field>
      ))}
    </Sheet>
  );
}
