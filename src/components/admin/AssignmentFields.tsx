import { type ReactElement, useState } from "react";
import { useController, useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useLazyListUsersQuery, type UserSummary } from "../../api/generated";
import { useSheet } from "../../hooks/useSheet";
import type { Assignment } from "../../utils/admin/assignment";
import { toNamedRecord } from "../../utils/admin/namedRecord";
import { SelectField } from "../forms/SelectField";
import { TerritoryPickerSheet } from "./TerritoryPickerSheet";
import { UserPickerSheet } from "./UserPickerSheet";

interface TerritoryFieldProps {
  isOptional?: boolean;
  onSelect?: (territoryId: string) => void;
}

/** The `territory` field of the surrounding FormProvider. */
export function TerritoryField({
  isOptional = false,
  onSelect,
}: TerritoryFieldProps): ReactElement {
  const { t } = useTranslation();
  const [sheet, openSheet] = useSheet();
  const { field, fieldState } = useController<Assignment, "territory">({ name: "territory" });
  const clearOption = { label: t("auditLog.noValue"), onPress: () => field.onChange(null) };
  return (
    <>
      <SelectField
        label={t("common.territory")}
        value={field.value?.name}
        placeholder={isOptional ? t("common.optional") : undefined}
        error={fieldState.error?.message}
        onPress={openSheet}
      />
      <TerritoryPickerSheet
        {...sheet}
        selectedId={field.value?.id}
        onSelect={({ id, name }) => {
          field.onChange({ id, name });
          onSelect?.(id);
        }}
        clearOption={isOptional ? clearOption : undefined}
      />
    </>
  );
}

/** The `territory` and `teamLeader` fields of the surrounding FormProvider. */
export function AssignmentFields(): ReactElement {
  const { t } = useTranslation();
  const [sheet, openSheet] = useSheet();
  const { field: territory } = useController<Assignment, "territory">({ name: "territory" });
  const { field, fieldState } = useController<Assignment, "teamLeader">({ name: "teamLeader" });
  const { getValues } = useFormContext<Assignment>();
  const [listUsers] = useLazyListUsersQuery();
  const [suggestedId, setSuggestedId] = useState<string | null>(null);

  /** Sets `teamLeader` to the territory's only one, unless the admin has chosen another. */
  async function suggestTeamLeader(territoryId: string): Promise<void> {
    if (field.value?.id === suggestedId) field.onChange(null);
    const { data } = await listUsers({
      territoryId,
      role: "team_leader",
      status: "active",
      limit: 2,
    });
    const [leader, otherLeader] = data?.items ?? [];
    const values = getValues();
    if (!leader || otherLeader || values.teamLeader) return;
    if (leader.territoryId !== values.territory?.id) return;
    setSuggestedId(leader.id);
    field.onChange({ id: leader.id, name: leader.name });
  }

  function selectTeamLeader({ id, name, territoryId, territoryName }: UserSummary): void {
    field.onChange({ id, name });
    if (!territory.value) territory.onChange(toNamedRecord(territoryId, territoryName));
  }

  return (
    <>
      <TerritoryField onSelect={(territoryId) => void suggestTeamLeader(territoryId)} />
      <SelectField
        label={t("roles.team_leader")}
        value={field.value?.name}
        error={fieldState.error?.message}
        onPress={openSheet}
      />
      <UserPickerSheet
        {...sheet}
        title={t("roles.team_leader")}
        filters={{ role: "team_leader", status: "active" }}
        suggestedTerritory={territory.value}
        selectedId={field.value?.id}
        onSelect={selectTeamLeader}
      />
    </>
  );
}
