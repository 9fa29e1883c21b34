import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { type FieldValues, useFormState, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { isLeavingAfterSave } from "../../hooks/useLeaveAfterSave";
import { ConfirmSheet } from "../feedback/ConfirmSheet";

interface Props<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
}

/** Asks before leaving a changed form that keeps no draft. `useLeaveAfterSave` passes it. */
export function DiscardGuard<Values extends FieldValues, Output>({
  form,
}: Props<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isDirty } = useFormState({ control: form.control });
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isDirty, ({ data: { action } }) => {
    if (isLeavingAfterSave(action)) navigation.dispatch(action);
    else setPendingAction(action);
  });

  return (
    <ConfirmSheet
      isOpen={pendingAction !== null}
      onClose={() => setPendingAction(null)}
      title={t("common.discardTitle")}
      message={t("common.discardMessage")}
      confirmLabel={t("common.discard")}
      onConfirm={() => pendingAction && navigation.dispatch(pendingAction)}
    />
  );
}
