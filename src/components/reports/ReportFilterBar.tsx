import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useSheet } from "../../hooks/useSheet";
import { formatDateRange } from "../../utils/formatDates";
import type { ReportFilters } from "../../utils/reports/reportFilters";
import { TerritoryPickerSheet } from "../admin/TerritoryPickerSheet";
import { UserPickerSheet } from "../admin/UserPickerSheet";
import { Chip } from "../common/Chip";
import { ChipRow } from "../common/ChipRow";

interface Props {
  filters: ReportFilters;
  onChange: (changes: Partial<ReportFilters>) => void;
  onRangePress: () => void;
}

export function ReportFilterBar({ filters, onChange, onRangePress }: Props): ReactElement {
  const { t } = useTranslation();
  const [territorySheet, openTerritorySheet] = useSheet();
  const [expertSheet, openExpertSheet] = useSheet();
  return (
    <>
      <ChipRow>
        <Chip
          role="button"
          label={formatDateRange(filters.range)}
          isSelected
          onPress={onRangePress}
        />
        <Chip
          role="button"
          label={filters.territory?.name ?? t("common.territory")}
          endIcon="chevron-down"
          isSelected={filters.territory !== undefined}
          onPress={openTerritorySheet}
        />
        <Chip
          role="button"
          label={filters.expert?.name ?? t("reports.expert")}
          endIcon="chevron-down"
          isSelected={filters.expert !== undefined}
          onPress={openExpertSheet}
        />
      </ChipRow>
      <TerritoryPickerSheet
        {...territorySheet}
        selectedId={filters.territory?.id}
        onSelect={(territory) => onChange({ territory })}
        clearOption={{ label: t("common.all"), onPress: () => onChange({ territory: undefined }) }}
      />
      <UserPickerSheet
        {...expertSheet}
        title={t("roles.expert")}
        filters={{ role: "expert", territoryId: filters.territory?.id }}
        selectedId={filters.expert?.id}
        onSelect={(expert) => onChange({ expert })}
        clearOption={{ label: t("common.all"), onPress: () => onChange({ expert: undefined }) }}
      />
    </>
  );
}
