import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "../../components/common/Screen";
import { ScreenScrollView } from "../../components/common/ScreenScrollView";
import { Wordmark } from "../../components/common/Wordmark";
import { DashboardSkeleton } from "../../components/dashboard/DashboardSkeleton";
import { LeadTiles } from "../../components/dashboard/LeadTiles";
import { SaleTiles } from "../../components/dashboard/SaleTiles";
import { TaskCard } from "../../components/dashboard/TaskCard";
import { ResourceView } from "../../components/feedback/ResourceView";
import { NotificationPermissionCard } from "../../components/notifications/NotificationPermissionCard";
import { PointsCard } from "../../components/points/PointsCard";
import { useAccount } from "../../hooks/sync/useAccount";
import { useDashboard } from "../../hooks/sync/useDashboard";

export function DashboardScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useAccount();
  const resource = useDashboard();
  return (
    <Screen title={role === "admin" ? t("dashboard.title") : <Wordmark />}>
      <ResourceView resource={resource} skeleton={<DashboardSkeleton />}>
        {(dashboard) => (
          <ScreenScrollView onRefresh={resource.refetch}>
            <PointsCard summary={dashboard.points} onPress={() => navigation.navigate("Points")} />
            <TaskCard dashboard={dashboard} />
            <NotificationPermissionCard isDismissible />
            <LeadTiles counts={dashboard.leads} />
            <SaleTiles counts={dashboard.sales} />
          </ScreenScrollView>
        )}
      </ResourceView>
    </Screen>
  );
}
