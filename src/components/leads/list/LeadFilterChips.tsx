import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useSheet } from "../../../hooks/useSheet";
import { formatDateRange } from "../../../utils/formatDates";
import { Chip } from "../../common/Chip";
import { ChipRow } from "../../common/ChipRow";
import { DateRangeSheet } from "../../forms/DateRangeSheet";
import { buildCategoryOption, type FilterOption, listFilterGroups } from "./filterOptions";
import { LeadFilterChip, type LeadFiltersProps } from "./LeadFilterChip";

/** The most used filters, followed by every other filter that is active. */
export function LeadFilterChips({ filters, onChange }: LeadFiltersProps): ReactElement {
  const { t } = useTranslation();
  const [dateSheet, openDateSheet] = useSheet();
  const dateRange = filters.from && filters.to ? { from: filters.from, to: filters.to } : null;
  const fixedOptions: FilterOption[] = [
    { name: "isClosed", value: false, label: t("dashboard.open") },
    { name: "isClosed", value: true, label: t("dashboard.closed") },
    buildCategoryOption(filters.category ?? "hot"),
  ];
  const otherOptions: FilterOption[] = [
    { name: "needsDealer", value: true, label: t("leadList.needsDealer") },
    ...listFilterGroups().flatMap(({ options }) => options),
  ];
  const activeOptions = otherOptions.filter(
    ({ name, value }) => name !== "category" && filters[name] === value,
  );

  function renderChip(option: FilterOption): ReactElement {
    const key = `${option.name}:${option.value}`;
    return <LeadFilterChip key={key} option={option} filters={filters} onChange={onChange} />;
  }

  return (
    <ChipRow>
      {fixedOptions.map(renderChip)}
      <Chip
        role="button"
        icon="calendar-outline"
        label={dateRange ? formatDateRange(dateRange) : t("leadList.date")}
        isSelected={dateRange !== null}
        onPress={openDateSheet}
      />
      {activeOptions.map(renderChip)}
      <DateRangeSheet
        {...dateSheet}
        selectedRange={dateRange}
        onSelect={(range) => onChange({ ...filters, ...range })}
        onClear={() => onChange({ ...filters, from: undefined, to: undefined })}
      />
    </ChipRow>
  );
}
