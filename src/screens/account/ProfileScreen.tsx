import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ProfileCard } from "../../components/account/ProfileCard";
import { ProfileMenu } from "../../components/account/ProfileMenu";
import { SignOutButton } from "../../components/account/SignOutButton";
import { AppText } from "../../components/common/AppText";
import { CallButton } from "../../components/common/CallButton";
import { ListRow } from "../../components/common/ListRow";
import { RowGroup } from "../../components/common/RowGroup";
import { Screen } from "../../components/common/Screen";
import { ScreenScrollView } from "../../components/common/ScreenScrollView";
import { useAccount } from "../../hooks/sync/useAccount";
import { useServices } from "../../hooks/useServices";

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const { device } = useServices();
  const account = useAccount();
  const { teamLeader } = account;
  return (
    <Screen title={t("tabs.profile")}>
      <ScreenScrollView>
        <ProfileCard account={account} />
        {teamLeader && (
          <RowGroup>
            <ListRow
              title={teamLeader.name}
              subtitle={t("profile.teamLeader")}
              end={<CallButton name={teamLeader.name} phone={teamLeader.phone} />}
            />
          </RowGroup>
        )}
        <ProfileMenu account={account} />
        <SignOutButton />
        <AppText variant="small" isCentered>
          {t("profile.version", { version: device.appVersion })}
        </AppText>
      </ScreenScrollView>
    </Screen>
  );
}
