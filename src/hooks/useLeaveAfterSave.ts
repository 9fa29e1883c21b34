import {
  CommonActions,
  type NavigationAction,
  useNavigation,
  useRoute,
} from "@react-navigation/native";

export function isLeavingAfterSave({ payload }: NavigationAction): boolean {
  return payload !== undefined && "isSaved" in payload;
}

/** Returns a function that leaves this screen, going back by default, without a discard question. */
export function useLeaveAfterSave(): (action?: NavigationAction) => void {
  const navigation = useNavigation();
  const route = useRoute();
  return (action = CommonActions.goBack()) => {
    // During a slow save the user may have left, or a notification may have opened another screen.
    const stack = navigation.getState();
    if (!stack?.routes.some(({ key }) => key === route.key)) return;
    const payload = { ...action.payload, isSaved: true };
    navigation.dispatch({ ...action, payload, target: stack.key });
  };
}
