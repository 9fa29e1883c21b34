import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { UserDetail } from "../../api/generated";
import { spacing } from "../../constants/theme";
import { formatNumber } from "../../utils/formatValues";
import { BadgeRow } from "../common/BadgeRow";
import { CallButton } from "../common/CallButton";
import { ListRow } from "../common/ListRow";
import { Metric } from "../common/Metric";
import { RowGroup } from "../common/RowGroup";
import { UserAvatar } from "./UserAvatar";
import { UserStatusBadge } from "./UserStatusBadge";

export function UserOverviewCard({ user }: { user: UserDetail }): ReactElement {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <ListRow
        title={user.name}
        start={<UserAvatar user={user} size={52} />}
        end={<CallButton name={user.name} phone={user.phone} />}
      >
        <BadgeRow>
          <UserStatusBadge status={user.status} />
        </BadgeRow>
      </ListRow>
      {user.role !== "admin" && (
        <View style={styles.counts}>
          {user.role === "team_leader" && (
            <Metric value={formatNumber(user.expertCount)} label={t("tabs.experts")} />
          )}
          <Metric value={formatNumber(user.openLeadCount)} label={t("users.openLeads")} />
          <Metric value={formatNumber(user.pendingSaleCount)} label={t("users.pendingSales")} />
        </View>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  counts: { flexDirection: "row", flexWrap: "wrap", gap: spacing.md, paddingVertical: spacing.md },
});
