import type { RefreshControlProps } from "react-native";

import { colors } from "../constants/theme";
import { useSingleFlight } from "./useSingleFlight";

/** Returns RefreshControl props whose spinner shows for a pull only, not for a live refetch. */
export function useRefreshControl(refetch: () => unknown): RefreshControlProps {
  const [onRefresh, refreshing] = useSingleFlight(refetch);
  return { refreshing, onRefresh, colors: [colors.primary], tintColor: colors.primary };
}
