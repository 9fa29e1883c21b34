import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Dashboard } from "../../api/generated";
import { useAccount } from "../../hooks/sync/useAccount";
import { IconCircle } from "../common/IconCircle";
import { ListRow } from "../common/ListRow";
import { RowGroup } from "../common/RowGroup";

/** What the user should do next. Each count opens its list. */
export function TaskCard({ dashboard }: { dashboard: Dashboard }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useAccount();
  const { leads, followUps } = dashboard;

  if (role === "expert" && leads.open + leads.closed === 0) {
    return (
      <RowGroup>
        <ListRow
          title={t("dashboard.firstLeadTitle")}
          subtitle={t("dashboard.firstLeadMessage")}
          start={<IconCircle icon="add" tone="primary" />}
          onPress={() => navigation.navigate("NewLead")}
        />
      </RowGroup>
    );
  }
  return (
    <RowGroup>
      {role === "team_leader" && leads.needsDealer > 0 && (
        <ListRow
          title={t("dashboard.needsDealer", { count: leads.needsDealer })}
          start={<IconCircle icon="storefront" tone="info" />}
          onPress={() =>
            navigation.navigate("Leads", { filters: { needsDealer: true, sort: "oldest" } })
          }
        />
      )}
      {followUps.due > 0 && (
        <ListRow
          title={t("dashboard.followUpsDue", { count: followUps.due })}
          start={<IconCircle icon="alarm" tone="warning" />}
          onPress={() => navigation.navigate("Leads", { filters: { followUp: "due" } })}
        />
      )}
      {followUps.overdue > 0 && (
        <ListRow
          title={t("dashboard.followUpsOverdue", { count: followUps.overdue })}
          start={<IconCircle icon="alert-circle" tone="primary" />}
          onPress={() => navigation.navigate("Leads", { filters: { followUp: "overdue" } })}
        />
      )}
      {followUps.due + followUps.overdue === 0 && (
        <ListRow
          title={t("dashboard.noFollowUps")}
          start={<IconCircle icon="checkmark" tone="success" />}
        />
      )}
    </RowGroup>
  );
}
