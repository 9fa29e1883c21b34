import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useGetTeamExpertQuery } from "../../api/generated";
import { ChipRow } from "../../components/common/ChipRow";
import { Screen } from "../../components/common/Screen";
import { SectionHeader } from "../../components/common/SectionHeader";
import { Notice } from "../../components/feedback/Notice";
import { ResourceView } from "../../components/feedback/ResourceView";
import { LeadList } from "../../components/leads/list/LeadList";
import { MetricTiles } from "../../components/reports/MetricTiles";
import { ExpertCardSkeleton } from "../../components/team/ExpertCardSkeleton";
import { ExpertSummary } from "../../components/team/ExpertSummary";
import { MonthChip } from "../../components/team/MonthChip";
import { useLeadList } from "../../hooks/sync/useLeadList";
import { useResource } from "../../hooks/sync/useResource";
import type { RootScreenProps } from "../../navigation/types";

export function ExpertDetailScreen({ route }: RootScreenProps<"ExpertDetail">): ReactElement {
  const { t } = useTranslation();
  const { expertId } = route.params;
  const [month, setMonth] = useState(route.params.month);
  const resource = useResource(useGetTeamExpertQuery({ expertId, month }));
  const leads = useLeadList({ expertId });
  return (
    <Screen title={t("roles.expert")}>
      <ResourceView resource={resource} skeleton={<ExpertCardSkeleton />}>
        {(expert) => (
          <LeadList
            list={{ ...leads, refetch: () => Promise.all([leads.refetch(), resource.refetch()]) }}
            header={
              <>
                <ExpertSummary expert={expert} />
                <ChipRow>
                  <MonthChip month={month} onChange={setMonth} />
                </ChipRow>
                <MetricTiles metrics={expert} />
                <SectionHeader title={t("common.leads")} />
              </>
            }
            emptyState={<Notice tone="neutral" icon="list" message={t("team.noLeads")} />}
          />
        )}
      </ResourceView>
    </Screen>
  );
}
