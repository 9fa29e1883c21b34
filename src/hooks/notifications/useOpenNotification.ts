import { useNavigation } from "@react-navigation/native";
import type { NativeStackNavigationProp } from "@react-navigation/native-stack";
import { useCallback } from "react";

import { useMarkNotificationsReadMutation } from "../../api/generated";
import type { RootStackParamList } from "../../navigation/types";
import type { NotificationTarget } from "../../services/notifications";

/** The returned function marks a notification as read and opens its sale or lead. */
export function useOpenNotification(): (target: NotificationTarget) => void {
  const navigation = useNavigation<NativeStackNavigationProp<RootStackParamList>>();
  const [markRead] = useMarkNotificationsReadMutation();

  return useCallback(
    ({ notificationId, leadId, saleId }) => {
      if (notificationId) void markRead({ readInput: { ids: [notificationId] } });
      // navigate would replace the params of an open detail screen and keep its state.
      if (saleId) navigation.push("SaleDetail", { saleId });
      else if (leadId) navigation.push("LeadDetail", { leadId });
    },
    [markRead, navigation],
  );
}
