import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { UserSummary } from "../../api/generated";
import { formatPhone } from "../../utils/formatValues";
import { Badge } from "../common/Badge";
import { BadgeRow } from "../common/BadgeRow";
import { ListRow } from "../common/ListRow";
import { RowGroup } from "../common/RowGroup";
import { UserAvatar } from "./UserAvatar";

interface Props {
  teamLeader: UserSummary;
}

export const TeamLeaderCard = memo(function TeamLeaderCard({ teamLeader }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, name, mappingCount } = teamLeader;
  return (
    <RowGroup>
      <ListRow
        title={name}
        subtitle={teamLeader.territoryName ?? formatPhone(teamLeader.phone)}
        start={<UserAvatar user={teamLeader} />}
        onPress={() => navigation.navigate("MappedDealers", { teamLeader: { id, name } })}
      >
        <BadgeRow>
          {mappingCount > 0 ? (
            <Badge
              label={t("dealerMapping.dealerCount", { count: mappingCount })}
              icon="storefront"
              tone="success"
            />
          ) : (
            <Badge label={t("dealerMapping.noDealers")} icon="warning" tone="warning" />
          )}
        </BadgeRow>
      </ListRow>
    </RowGroup>
  );
});
