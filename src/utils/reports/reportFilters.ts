import type { GetReportApiArg } from "../../api/generated";
import type { NamedRecord } from "../admin/namedRecord";
import { type DateRange, getMonth, getToday } from "../dates";

export interface ReportFilters {
  range: DateRange;
  territory?: NamedRecord;
  expert?: NamedRecord;
}

/** The current month to date, over all territories and experts. */
export function createDefaultReportFilters(): ReportFilters {
  const today = getToday();
  return { range: { from: `${getMonth(today)}-01`, to: today } };
}

export function toReportQuery({ range, territory, expert }: ReportFilters): GetReportApiArg {
  return { ...range, territory: territory?.id, expert: expert?.id };
}
