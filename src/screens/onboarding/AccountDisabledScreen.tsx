import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SupportContactCard } from "../../components/account/SupportContactCard";
import { ActionBar } from "../../components/common/ActionBar";
import { Button } from "../../components/common/Button";
import { IconButton } from "../../components/common/IconButton";
import { IconCircle } from "../../components/common/IconCircle";
import { ListRow } from "../../components/common/ListRow";
import { RowGroup } from "../../components/common/RowGroup";
import { Screen } from "../../components/common/Screen";
import { ScreenScrollView } from "../../components/common/ScreenScrollView";
import { Wordmark } from "../../components/common/Wordmark";
import { EmptyState } from "../../components/feedback/EmptyState";
import type { RootScreenProps } from "../../navigation/types";
import { useAppDispatch, useAppSelector } from "../../store/hooks";
import { selectCredentials, selectSupportContact } from "../../store/sessionSlice";
import { signOut } from "../../store/sessionThunks";

export function AccountDisabledScreen({
  navigation,
}: RootScreenProps<"AccountDisabled">): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const supportContact = useAppSelector(selectSupportContact);
  const canDeleteAccount = useAppSelector((state) => selectCredentials(state) !== null);
  return (
    <Screen
      title={<Wordmark />}
      headerEnd={
        <IconButton
          icon="language"
          label={t("language.title")}
          onPress={() => navigation.navigate("ChangeLanguage")}
        />
      }
    >
      <ScreenScrollView>
        <EmptyState
          icon="lock-closed-outline"
          title={t("accountDisabled.title")}
          message={t("accountDisabled.message")}
        />
        {supportContact ? <SupportContactCard contact={supportContact} /> : null}
        {canDeleteAccount && (
          <RowGroup>
            <ListRow
              title={t("deleteAccount.title")}
              start={<IconCircle icon="trash" tone="neutral" />}
              onPress={() => navigation.navigate("DeleteAccount")}
            />
          </RowGroup>
        )}
      </ScreenScrollView>
      <ActionBar>
        <Button
          label={t("accountDisabled.backToSignIn")}
          variant="outlined"
          onPress={() => dispatch(signOut())}
        />
      </ActionBar>
    </Screen>
  );
}
