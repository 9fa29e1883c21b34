import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Screen } from "../../components/common/Screen";
import { ScreenScrollView } from "../../components/common/ScreenScrollView";
import { Notice } from "../../components/feedback/Notice";
import { ResourceView } from "../../components/feedback/ResourceView";
import { CornerTag } from "../../components/leads/CornerTag";
import { CustomerCard } from "../../components/leads/detail/CustomerCard";
import { LeadActionBar } from "../../components/leads/detail/LeadActionBar";
import { LeadContacts } from "../../components/leads/detail/LeadContacts";
import { LeadDetailSkeleton } from "../../components/leads/detail/LeadDetailSkeleton";
import { LeadMenu } from "../../components/leads/detail/LeadMenu";
import { LeadSales } from "../../components/leads/detail/LeadSales";
import { LeadTimeline } from "../../components/leads/detail/LeadTimeline";
import { LeadTyres } from "../../components/leads/detail/LeadTyres";
import { CATEGORY_APPEARANCE } from "../../components/leads/leadAppearance";
import { ZoomablePhoto } from "../../components/media/ZoomablePhoto";
import { LeadOutboxCards } from "../../components/sync/LeadOutboxCards";
import { radii } from "../../constants/theme";
import { useLeadDetail } from "../../hooks/sync/useLeadDetail";
import type { RootScreenProps } from "../../navigation/types";

export function LeadDetailScreen({ route }: RootScreenProps<"LeadDetail">): ReactElement {
  const { leadId } = route.params;
  const { t } = useTranslation();
  const resource = useLeadDetail(leadId);
  return (
    <Screen
      title={t("leadDetail.title")}
      headerEnd={resource.data && <LeadMenu lead={resource.data} />}
    >
      <ResourceView resource={resource} skeleton={<LeadDetailSkeleton />}>
        {(lead) => (
          <>
            <ScreenScrollView onRefresh={resource.refetch}>
              <LeadOutboxCards leadId={leadId} />
              {lead.status === "lost" && (
                <Notice
                  tone="neutral"
                  icon="archive"
                  title={t("leadEvents.closed_as_lost")}
                  message={lead.lostReason}
                />
              )}
              <View>
                <ZoomablePhoto
                  attachment={lead.vehiclePhoto}
                  label={t("photoSubjects.vehicle.title")}
                  placeholderIcon={`vehicle-${lead.vehicleType}`}
                />
                <CornerTag
                  {...CATEGORY_APPEARANCE[lead.category]}
                  label={t(`categories.${lead.category}`)}
                  cornerRadius={radii.card}
                />
              </View>
              <CustomerCard lead={lead} />
              <LeadSales sales={lead.sales} />
              <LeadTimeline lead={lead} />
              <LeadTyres lead={lead} />
              <LeadContacts lead={lead} />
            </ScreenScrollView>
            <LeadActionBar lead={lead} />
          </>
        )}
      </ResourceView>
    </Screen>
  );
}
