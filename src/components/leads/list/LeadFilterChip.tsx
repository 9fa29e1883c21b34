import type { ReactElement } from "react";

import type { LeadFilters } from "../../../api/pagedApi";
import { tones } from "../../../constants/theme";
import { toggleFilter } from "../../../utils/leads/leadFilters";
import { Chip } from "../../common/Chip";
import type { FilterOption } from "./filterOptions";

export interface LeadFiltersProps {
  filters: LeadFilters;
  onChange: (filters: LeadFilters) => void;
}

export function LeadFilterChip({
  option,
  filters,
  onChange,
}: LeadFiltersProps & { option: FilterOption }): ReactElement {
  const { name, value, label, icon, tone } = option;
  return (
    <Chip
      label={label}
      icon={icon}
      iconColor={tone && tones[tone].color}
      isSelected={filters[name] === value}
      onPress={() => onChange(toggleFilter(filters, name, value))}
    />
  );
}
