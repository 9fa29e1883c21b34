import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useLazyGetAccountQuery } from "../../api/generated";
import { SignOutButton } from "../../components/account/SignOutButton";
import { ActionBar } from "../../components/common/ActionBar";
import { Button } from "../../components/common/Button";
import { Icon } from "../../components/common/Icon";
import { IconButton } from "../../components/common/IconButton";
import { ListRow } from "../../components/common/ListRow";
import { RowGroup } from "../../components/common/RowGroup";
import { Screen } from "../../components/common/Screen";
import { ScreenScrollView } from "../../components/common/ScreenScrollView";
import { Wordmark } from "../../components/common/Wordmark";
import { ConnectionNotice } from "../../components/feedback/ConnectionNotice";
import { EmptyState } from "../../components/feedback/EmptyState";
import { NotificationBell } from "../../components/notifications/NotificationBell";
import { NotificationPermissionCard } from "../../components/notifications/NotificationPermissionCard";
import { ApprovalSteps } from "../../components/registration/ApprovalSteps";
import { RejectionNotice } from "../../components/registration/RejectionNotice";
import { useAccount } from "../../hooks/sync/useAccount";
import type { RootScreenProps } from "../../navigation/types";

const MENU_ITEMS = [
  { routeName: "Shop", icon: "storefront-outline", titleKey: "shop.title" },
  { routeName: "Privacy", icon: "lock-closed-outline", titleKey: "privacy.title" },
  { routeName: "DeleteAccount", icon: "trash-outline", titleKey: "deleteAccount.title" },
] as const;

/** Awaiting approval or Rejected, following the account's status. */
export function RegistrationStatusScreen({
  navigation,
}: RootScreenProps<"RegistrationStatus">): ReactElement {
  const { t } = useTranslation();
  const { status, name, createdAt, shop } = useAccount();
  const [fetchAccount] = useLazyGetAccountQuery();
  const shopName = shop?.shopName ?? name;
  const isRejected = status === "rejected";
  return (
    <Screen
      title={<Wordmark />}
      headerEnd={
        <>
          <NotificationBell />
          <IconButton
            icon="language"
            label={t("language.title")}
            onPress={() => navigation.navigate("ChangeLanguage")}
          />
        </>
      }
    >
      <ScreenScrollView onRefresh={() => fetchAccount()}>
        <ConnectionNotice />
        {isRejected ? (
          <EmptyState
            icon="close-circle-outline"
            title={t("registration.rejectedTitle")}
            message={t("registration.rejectedMessage", { shopName })}
          />
        ) : (
          <EmptyState
            icon="hourglass-outline"
            tone="warning"
            title={t("registration.pendingTitle")}
            message={t("registration.pendingMessage", { shopName })}
          />
        )}
        {isRejected ? (
          <RejectionNotice />
        ) : (
          <ApprovalSteps submittedAt={shop?.submittedAt ?? createdAt} />
        )}
        <NotificationPermissionCard isDismissible />
        <RowGroup>
          {MENU_ITEMS.map(({ routeName, icon, titleKey }) => (
            <ListRow
              key={routeName}
              title={t(titleKey)}
              start={<Icon name={icon} tone="neutral" />}
              onPress={() => navigation.navigate(routeName)}
            />
          ))}
        </RowGroup>
        {isRejected && <SignOutButton />}
      </ScreenScrollView>
      <ActionBar>
        {isRejected ? (
          <Button
            label={t("registration.edit")}
            icon="create-outline"
            onPress={() => navigation.navigate("Registration")}
          />
        ) : (
          <SignOutButton />
        )}
      </ActionBar>
    </Screen>
  );
}
