import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useSheet } from "../../hooks/useSheet";
import { useAppDispatch, useAppSelector } from "../../store/hooks";
import { selectOutboxCount } from "../../store/outboxSlice";
import { signOut } from "../../store/sessionThunks";
import { Button } from "../common/Button";
import { ConfirmSheet } from "../feedback/ConfirmSheet";
import { Notice } from "../feedback/Notice";

export function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const outboxCount = useAppSelector(selectOutboxCount);
  const [sheet, openSheet] = useSheet();
  return (
    <>
      <Button
        label={t("signOut.action")}
        icon="log-out-outline"
        variant="outlined"
        onPress={openSheet}
      />
      <ConfirmSheet
        {...sheet}
        title={t("signOut.title")}
        message={t("signOut.message")}
        confirmLabel={t("signOut.action")}
        onConfirm={() => dispatch(signOut())}
      >
        {outboxCount > 0 && (
          <Notice
            tone="warning"
            icon="cloud-upload-outline"
            title={t("signOut.unsyncedTitle", { count: outboxCount })}
            message={t("signOut.unsyncedMessage")}
          />
        )}
      </ConfirmSheet>
    </>
  );
}
