import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { UserSummary } from "../../api/generated";
import { ROLE_APPEARANCES } from "../../utils/admin/userAppearance";
import { formatPhone } from "../../utils/formatValues";
import { AppText } from "../common/AppText";
import { Badge } from "../common/Badge";
import { BadgeRow } from "../common/BadgeRow";
import { ListRow } from "../common/ListRow";
import { RowGroup } from "../common/RowGroup";
import { UserAvatar } from "./UserAvatar";
import { UserStatusBadge } from "./UserStatusBadge";

export const UserCard = memo(function UserCard({ user }: { user: UserSummary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RowGroup>
      <ListRow
        title={user.name}
        subtitle={user.shopName}
        start={<UserAvatar user={user} />}
        onPress={() => navigation.navigate("EditUser", { userId: user.id })}
      >
        <AppText variant="caption">{formatPhone(user.phone)}</AppText>
        <BadgeRow>
          <Badge label={t(`roles.${user.role}`)} tone={ROLE_APPEARANCES[user.role].tone} />
          {user.status !== "active" && <UserStatusBadge status={user.status} />}
          {user.territoryName !== null && (
            <Badge label={user.territoryName} icon="location" tone="neutral" />
          )}
        </BadgeRow>
      </ListRow>
    </RowGroup>
  );
});
