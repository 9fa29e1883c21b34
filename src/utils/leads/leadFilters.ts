import type { LeadFilters } from "../../api/pagedApi";

/** Sets the filter `name` to `value`, or removes it when it already has that value. */
export function toggleFilter<Name extends keyof LeadFilters>(
  filters: LeadFilters,
  name: Name,
  value: LeadFilters[Name],
): LeadFilters {
  // `status` and `isClosed` can contradict each other, so setting one removes the other.
  const isStatusFilter = name === "status" || name === "isClosed";
  return {
    ...filters,
    ...(isStatusFilter && { status: undefined, isClosed: undefined }),
    [name]: filters[name] === value ? undefined : value,
  };
}

/** Returns whether `filters` can exclude an open lead. */
export function hasNarrowingFilter(filters: LeadFilters): boolean {
  const { isClosed, status, category, followUp, needsDealer, from } = filters;
  return [isClosed, status, category, followUp, needsDealer, from].some(Boolean);
}

/** Keeps `expertId`, which is the subject of a list and has no control. */
export function clearFilters({ expertId }: LeadFilters): LeadFilters {
  return { expertId };
}
