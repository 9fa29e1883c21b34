import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { UserDetail } from "../../api/generated";
import { Icon } from "../common/Icon";
import { ListRow } from "../common/ListRow";
import { RowGroup } from "../common/RowGroup";
import { AuditLogRow } from "./AuditLogRow";

/** Opens the records that belong to `user`. */
export function UserLinks({ user }: { user: UserDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, name, shop } = user;
  return (
    <RowGroup>
      {shop && user.role === "expert" && (
        <ListRow
          title={t("registrationReview.title")}
          subtitle={shop.shopName}
          start={<Icon name="storefront-outline" tone="neutral" />}
          onPress={() => navigation.navigate("RegistrationReview", { registrationId: shop.id })}
        />
      )}
      {user.role === "team_leader" && user.status === "active" && (
        <ListRow
          title={t("dealerMapping.title")}
          subtitle={t("dealerMapping.dealerCount", { count: user.mappingCount })}
          start={<Icon name="git-network-outline" tone="neutral" />}
          onPress={() => navigation.navigate("MappedDealers", { teamLeader: { id, name } })}
        />
      )}
      <AuditLogRow filter={{ userId: id }} />
    </RowGroup>
  );
}
