import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { type TerritoryDetail, useGetTerritoryQuery } from "../../api/generated";
import { AuditLogRow } from "../../components/admin/AuditLogRow";
import { LiveFormLoader } from "../../components/forms/LiveFormLoader";
import { MissingMappingNotices } from "../../components/admin/MissingMappingNotices";
import { UserPickerSheet } from "../../components/admin/UserPickerSheet";
import { Button } from "../../components/common/Button";
import { RowGroup } from "../../components/common/RowGroup";
import { ConnectionNotice } from "../../components/feedback/ConnectionNotice";
import { DiscardGuard } from "../../components/forms/DiscardGuard";
import { FormScreen } from "../../components/forms/FormScreen";
import { FormTextField } from "../../components/forms/FormTextField";
import { SelectField } from "../../components/forms/SelectField";
import { useTerritoryForm } from "../../hooks/admin/useTerritoryForm";
import { useResource } from "../../hooks/sync/useResource";
import { useSheet } from "../../hooks/useSheet";
import type { RootScreenProps } from "../../navigation/types";

export function TerritoryFormScreen({ route }: RootScreenProps<"TerritoryForm">): ReactElement {
  return route.params ? <TerritoryLoader {...route.params} /> : <TerritoryForm />;
}

function TerritoryLoader({ territoryId }: { territoryId: string }): ReactElement {
  const { t } = useTranslation();
  const resource = useResource(useGetTerritoryQuery({ territoryId }));
  return (
    <LiveFormLoader title={t("territories.edit")} resource={resource}>
      {(territory) => <TerritoryForm territory={territory} />}
    </LiveFormLoader>
  );
}

function TerritoryForm({ territory }: { territory?: TerritoryDetail }): ReactElement {
  const { t } = useTranslation();
  const { form, submitForm } = useTerritoryForm(territory);
  const [picker, openPicker] = useSheet();
  const { field, fieldState } = useController({ control: form.control, name: "defaultDealer" });
  return (
    <FormScreen
      title={territory ? t("territories.edit") : t("territories.add")}
      form={form}
      actions={<Button label={t("common.save")} onPress={submitForm} />}
    >
      <ConnectionNotice />
      <FormTextField
        form={form}
        name="name"
        nextName="pointsPerTyre"
        label={t("common.name")}
        autoCapitalize="words"
      />
      <FormTextField
        form={form}
        name="pointsPerTyre"
        label={t("territories.pointsPerTyre")}
        hint={t("territories.pointsHint")}
        inputMode="numeric"
        isLeftToRight
      />
      <SelectField
        label={t("territories.defaultDealer")}
        value={field.value?.name}
        placeholder={t("common.optional")}
        hint={t("territories.defaultDealerHint")}
        error={fieldState.error?.message}
        onPress={openPicker}
      />
      {territory && (
        <>
          {field.value?.id === territory.defaultDealerId && (
            <MissingMappingNotices territory={territory} />
          )}
          <RowGroup>
            <AuditLogRow filter={{ territoryId: territory.id }} />
          </RowGroup>
        </>
      )}
      <UserPickerSheet
        {...picker}
        title={t("territories.defaultDealer")}
        filters={{ role: "dealer", status: "active" }}
        selectedId={field.value?.id}
        onSelect={({ id, name }) => field.onChange({ id, name })}
        clearOption={{ label: t("auditLog.noValue"), onPress: () => field.onChange(null) }}
      />
      <DiscardGuard form={form} />
    </FormScreen>
  );
}
