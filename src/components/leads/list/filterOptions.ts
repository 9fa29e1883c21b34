import { t } from "i18next";

import type { LeadCategory } from "../../../api/generated";
import type { LeadFilters } from "../../../api/pagedApi";
import { LEAD_CATEGORIES, LEAD_STATUSES } from "../../../utils/leads/leadOptions";
import { type Appearance, CATEGORY_APPEARANCE, URGENCY_APPEARANCE } from "../leadAppearance";

export interface FilterOption extends Partial<Appearance> {
  name: keyof LeadFilters;
  value: LeadFilters[keyof LeadFilters];
  label: string;
}

export function buildCategoryOption(value: LeadCategory): FilterOption {
  return {
    ...CATEGORY_APPEARANCE[value],
    name: "category",
    value,
    label: t(`categories.${value}`),
  };
}

/** Returns the sections of the filter sheet. */
export function listFilterGroups(): { title: string; options: FilterOption[] }[] {
  return [
    {
      title: t("common.status"),
      options: LEAD_STATUSES.map((value) => ({
        name: "status",
        value,
        label: t(`leadStatuses.${value}`),
      })),
    },
    { title: t("leadForm.interest"), options: LEAD_CATEGORIES.map(buildCategoryOption) },
    {
      title: t("followUp.title"),
      options: (["due", "overdue"] as const).map((value) => ({
        ...URGENCY_APPEARANCE[value],
        name: "followUp",
        value,
        label: t(`followUp.${value}`),
      })),
    },
  ];
}
