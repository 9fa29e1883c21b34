import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { TopicCard } from "../../components/account/TopicCard";
import { ActionBar } from "../../components/common/ActionBar";
import { Button } from "../../components/common/Button";
import { Screen } from "../../components/common/Screen";
import { ScreenScrollView } from "../../components/common/ScreenScrollView";
import { ConfirmSheet } from "../../components/feedback/ConfirmSheet";
import { Notice } from "../../components/feedback/Notice";
import { useSheet } from "../../hooks/useSheet";
import { useShowSuccess } from "../../hooks/useShowSuccess";
import { useAppDispatch, useAppSelector } from "../../store/hooks";
import { selectOutboxCount } from "../../store/outboxSlice";
import { deleteAccount } from "../../store/sessionThunks";

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showSuccess = useShowSuccess();
  const outboxCount = useAppSelector(selectOutboxCount);
  const [sheet, openSheet] = useSheet();

  async function confirmDeletion(): Promise<void> {
    await dispatch(deleteAccount());
    showSuccess(t("deleteAccount.done"));
  }

  return (
    <Screen title={t("deleteAccount.title")}>
      <ScreenScrollView>
        {outboxCount > 0 && (
          <Notice
            tone="warning"
            icon="cloud-upload-outline"
            title={t("signOut.unsyncedTitle", { count: outboxCount })}
            message={t("deleteAccount.unsyncedMessage")}
          />
        )}
        <TopicCard
          icon="trash"
          tone="primary"
          title={t("deleteAccount.erasedTitle")}
          message={t("deleteAccount.erasedMessage")}
        />
        <TopicCard
          icon="archive"
          tone="neutral"
          title={t("deleteAccount.keptTitle")}
          message={t("deleteAccount.keptMessage")}
        />
      </ScreenScrollView>
      <ActionBar>
        <Button
          label={t("deleteAccount.action")}
          icon="trash-outline"
          variant="outlined"
          onPress={openSheet}
        />
      </ActionBar>
      <ConfirmSheet
        {...sheet}
        title={t("deleteAccount.confirmTitle")}
        message={t("deleteAccount.confirmMessage")}
        confirmLabel={t("deleteAccount.confirm")}
        onConfirm={confirmDeletion}
      />
    </Screen>
  );
}
