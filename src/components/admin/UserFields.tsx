import type { ReactElement } from "react";
import { FormProvider, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { Role, UserStatus } from "../../api/generated";
import type { UserForm } from "../../hooks/admin/useUserForm";
import { ROLE_APPEARANCES, ROLES } from "../../utils/admin/userAppearance";
import { isAssignmentRequired } from "../../utils/admin/userForm";
import { WrapRow } from "../common/WrapRow";
import { ChoiceTile } from "../forms/ChoiceTile";
import { Field } from "../forms/Field";
import { FormTextField } from "../forms/FormTextField";
import { PHONE_FIELD_PROPS } from "../forms/TextField";
import { AssignmentFields, TerritoryField } from "./AssignmentFields";

interface Props {
  form: UserForm;
  status: UserStatus;
}

export function UserFields({ form, status }: Props): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name: "role" });

  function selectRole(role: Role): void {
    field.onChange(role);
    form.clearErrors(["territory", "teamLeader"]);
  }

  return (
    <FormProvider {...form}>
      <Field label={t("users.role")} error={fieldState.error?.message}>
        <WrapRow role="radiogroup">
          {ROLES.map((role) => (
            <ChoiceTile
              key={role}
              label={t(`roles.${role}`)}
              icon={ROLE_APPEARANCES[role].icon}
              isSelected={role === field.value}
              onPress={() => selectRole(role)}
            />
          ))}
        </WrapRow>
      </Field>
      <FormTextField
        form={form}
        name="name"
        nextName="phone"
        label={t("common.name")}
        autoCapitalize="words"
      />
      <FormTextField
        {...PHONE_FIELD_PROPS}
        form={form}
        name="phone"
        label={t("common.mobileNumber")}
      />
      {isAssignmentRequired(field.value, status) && <AssignmentFields />}
      {(field.value === "team_leader" || field.value === "dealer") && <TerritoryField isOptional />}
    </FormProvider>
  );
}
