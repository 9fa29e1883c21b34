import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, type UseFormReturn } from "react-hook-form";

import type { UserStatus } from "../../api/generated";
import { getUserSchema, type UserFormValues } from "../../utils/admin/userForm";

export type UserForm = UseFormReturn<UserFormValues, unknown, UserFormValues>;

export function useUserForm(defaultValues: UserFormValues, status: UserStatus): UserForm {
  return useForm({
    defaultValues,
    resolver: (values, ...options) =>
      zodResolver(getUserSchema(values.role, status))(values, ...options),
  });
}
