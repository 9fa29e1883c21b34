import { DeleteAccountScreen } from "../../screens/account/DeleteAccountScreen";
import { NotificationsScreen } from "../../screens/account/NotificationsScreen";
import { OutboxScreen } from "../../screens/account/OutboxScreen";
import { ProfileScreen } from "../../screens/account/ProfileScreen";
import { ShopScreen } from "../../screens/account/ShopScreen";

export type AccountParamList = {
  Profile: undefined;
  Shop: undefined;
  Notifications: undefined;
  Outbox: undefined;
  DeleteAccount: undefined;
};

export const accountScreens = {
  Profile: ProfileScreen,
  Shop: ShopScreen,
  Notifications: NotificationsScreen,
  Outbox: OutboxScreen,
  DeleteAccount: DeleteAccountScreen,
};
