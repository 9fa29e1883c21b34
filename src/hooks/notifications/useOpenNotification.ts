import { useNavigation } from "@react-navigation/native";
import type { NativeStackNavigationProp } from "@react-navigation/native-stack";
import { useCallback } from "react";

import { useMarkNotificationsReadMutation } from "../../api/generated";
import { matchesRoute } from "../../navigation/matchesRoute";
import type { RootStackParamList } from "../../navigation/types";
import type { NotificationTarget } from "../../services/notifications";

/** The returned function marks a notification as read and opens its record. */
export function useOpenNotification(): (target: NotificationTarget) => void {
  const navigation = useNavigation<NativeStackNavigationProp<RootStackParamList>>();
  const [markRead] = useMarkNotificationsReadMutation();

  return useCallback(
    ({ notificationId, leadId, saleId }) => {
      if (notificationId) void markRead({ readInput: { ids: [notificationId] } });
      const route = navigation.getState().routes.at(-1);
      // navigate would replace the params of an open detail screen and keep its state.
      if (saleId) {
        if (matchesRoute(route, "SaleDetail", { saleId })) return;
        navigation.push("SaleDetail", { saleId });
      } else if (leadId) {
        if (matchesRoute(route, "LeadDetail", { leadId })) return;
        navigation.push("LeadDetail", { leadId });
      } else if (route?.name === "Notifications") {
        // The first screen shows the result of a registration.
        navigation.popToTop();
      }
    },
    [markRead, navigation],
  );
}
