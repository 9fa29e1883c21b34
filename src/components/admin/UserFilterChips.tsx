import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Role, UserStatus } from "../../api/generated";
import { useSheet } from "../../hooks/useSheet";
import type { NamedRecord } from "../../utils/admin/namedRecord";
import { ROLES, USER_STATUSES } from "../../utils/admin/userAppearance";
import { Chip } from "../common/Chip";
import { ChipRow } from "../common/ChipRow";
import { OptionSheet } from "../forms/OptionSheet";
import { TerritoryPickerSheet } from "./TerritoryPickerSheet";

export interface UserFilters {
  role?: Role;
  status?: UserStatus;
  territory?: NamedRecord;
}

interface Props {
  filters: UserFilters;
  onChange: (filters: UserFilters) => void;
}

export function UserFilterChips({ filters, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const [roleSheet, openRoleSheet] = useSheet();
  const [statusSheet, openStatusSheet] = useSheet();
  const [territorySheet, openTerritorySheet] = useSheet();
  const allOption = { value: undefined, label: t("common.all") };
  return (
    <ChipRow>
      <FilterChip
        label={t("users.role")}
        value={filters.role && t(`roles.${filters.role}`)}
        onPress={openRoleSheet}
      />
      <FilterChip
        label={t("common.status")}
        value={filters.status && t(`userStatuses.${filters.status}`)}
        onPress={openStatusSheet}
      />
      <FilterChip
        label={t("common.territory")}
        value={filters.territory?.name}
        onPress={openTerritorySheet}
      />
      <OptionSheet
        {...roleSheet}
        title={t("users.role")}
        options={[allOption, ...ROLES.map((value) => ({ value, label: t(`roles.${value}`) }))]}
        selectedValue={filters.role}
        onSelect={(role) => onChange({ ...filters, role })}
      />
      <OptionSheet
        {...statusSheet}
        title={t("common.status")}
        options={[
          allOption,
          ...USER_STATUSES.map((value) => ({ value, label: t(`userStatuses.${value}`) })),
        ]}
        selectedValue={filters.status}
        onSelect={(status) => onChange({ ...filters, status })}
      />
      <TerritoryPickerSheet
        {...territorySheet}
        selectedId={filters.territory?.id}
        onSelect={(territory) => onChange({ ...filters, territory })}
        clearOption={{
          label: allOption.label,
          onPress: () => onChange({ ...filters, territory: undefined }),
        }}
      />
    </ChipRow>
  );
}

interface FilterChipProps {
  label: string;
  value: string | undefined;
  onPress: () => void;
}

function FilterChip({ label, value, onPress }: FilterChipProps): ReactElement {
  return (
    <Chip
      role="button"
      label={value ?? label}
      endIcon="chevron-down"
      isSelected={value !== undefined}
      onPress={onPress}
    />
  );
}
