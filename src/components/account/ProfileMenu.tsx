import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Account } from "../../api/generated";
import { LANGUAGES } from "../../constants/languages";
import { useLanguageCode } from "../../hooks/useLanguageCode";
import { useAppSelector } from "../../store/hooks";
import { selectOutboxCount } from "../../store/outboxSlice";
import { formatNumber } from "../../utils/formatValues";
import { AppText } from "../common/AppText";
import { Icon, type IconName } from "../common/Icon";
import { ListRow } from "../common/ListRow";
import { RowGroup } from "../common/RowGroup";

export function ProfileMenu({ account }: { account: Account }): ReactElement {
  const { t } = useTranslation();
  const { nativeName } = LANGUAGES[useLanguageCode()];
  const outboxCount = useAppSelector(selectOutboxCount);
  return (
    <RowGroup>
      {account.role === "expert" && (
        <MenuRow routeName="Shop" icon="storefront-outline" title={t("shop.title")} />
      )}
      <MenuRow
        routeName="ChangeLanguage"
        icon="language"
        title={t("language.title")}
        value={nativeName}
      />
      <MenuRow
        routeName="Notifications"
        icon="notifications-outline"
        title={t("profile.notifications")}
      />
      <MenuRow
        routeName="Outbox"
        icon="cloud-upload-outline"
        title={t("profile.outbox")}
        value={outboxCount > 0 ? formatNumber(outboxCount) : undefined}
      />
      <MenuRow routeName="Privacy" icon="lock-closed-outline" title={t("privacy.title")} />
      <MenuRow routeName="DeleteAccount" icon="trash-outline" title={t("deleteAccount.title")} />
    </RowGroup>
  );
}

interface MenuRowProps {
  routeName: "Shop" | "ChangeLanguage" | "Notifications" | "Outbox" | "Privacy" | "DeleteAccount";
  icon: IconName;
  title: string;
  value?: string;
}

function MenuRow({ routeName, icon, title, value }: MenuRowProps): ReactElement {
  const navigation = useNavigation();
  return (
    <ListRow
      title={title}
      start={<Icon name={icon} tone="neutral" />}
      end={value ? <AppText variant="caption">{value}</AppText> : null}
      onPress={() => navigation.navigate(routeName)}
    />
  );
}
