import { useGetDashboardQuery, type Dashboard } from "../../api/generated";
import { useAppSelector } from "../../store/hooks";
import { selectDashboard } from "../../sync/mergedSelectors";
import type { Resource } from "../../types/resource";
import { getToday } from "../../utils/dates";
import { useResource } from "./useResource";

/** The last fetched dashboard, with unsynced records included in its counts. */
export function useDashboard(): Resource<Dashboard> {
  const resource = useResource(useGetDashboardQuery());
  return { ...resource, data: useAppSelector((state) => selectDashboard(state, getToday())) };
}
