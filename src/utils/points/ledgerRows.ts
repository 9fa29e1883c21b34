import type { LedgerEntry } from "../../api/generated";

export type LedgerRow =
  | { type: "month"; id: string; month: string; points: number }
  | { type: "entry"; id: string; entry: LedgerEntry; isFirst: boolean; isLast: boolean };

/** Inserts a month row before each month's `entries`, which must be sorted by time. */
export function buildLedgerRows(
  entries: LedgerEntry[],
  monthTotals: Record<string, number>,
): LedgerRow[] {
  return entries.flatMap((entry, index): LedgerRow[] => {
    const { id, month } = entry;
    const isFirst = entries[index - 1]?.month !== month;
    const isLast = entries[index + 1]?.month !== month;
    const entryRow: LedgerRow = { type: "entry", id, entry, isFirst, isLast };
    if (!isFirst) return [entryRow];
    return [{ type: "month", id: month, month, points: monthTotals[month] ?? 0 }, entryRow];
  });
}
