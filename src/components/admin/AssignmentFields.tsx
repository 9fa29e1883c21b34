import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { UserSummary } from "../../api/generated";
import { useSheet } from "../../hooks/useSheet";
import type { Assignment } from "../../utils/admin/assignment";
import { toNamedRecord } from "../../utils/admin/namedRecord";
import { SelectField } from "../forms/SelectField";
import { TerritoryPickerSheet } from "./TerritoryPickerSheet";
import { UserPickerSheet } from "./UserPickerSheet";

/** The `territory` field of the surrounding FormProvider. */
export function TerritoryField({ isOptional = false }: { isOptional?: boolean }): ReactElement {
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
        onSelect={({ id, name }) => field.onChange({ id, name })}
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

  function selectTeamLeader({ id, name, territoryId, territoryName }: UserSummary): void {
    field.onChange({ id, name });
    if (!territory.value) territory.onChange(toNamedRecord(territoryId, territoryName));
  }

  return (
    <>
      <TerritoryField />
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
