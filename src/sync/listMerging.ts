import type { SortOrder } from "../api/generated";

interface ListItem {
  id: string;
  createdAt: string;
}

/** The server's list order. */
export function compareNewestFirst(first: ListItem, second: ListItem): number {
  if (first.createdAt === second.createdAt) return 0;
  return first.createdAt < second.createdAt ? 1 : -1;
}

/**
 * Returns each ID once, in its first version. `unsyncedItems` are in outbox order and count as
 * the newest, because their `createdAt` comes from a clock that may be wrong.
 */
export function mergeListItems<Item extends ListItem>(
  unsyncedItems: Item[],
  syncedItems: Item[],
  sort: SortOrder = "newest",
): Item[] {
  const seenIds = new Set(unsyncedItems.map(({ id }) => id));
  const uniqueItems = syncedItems.filter(({ id }) => !seenIds.has(id) && seenIds.add(id));
  return sort === "newest"
    ? [...[...unsyncedItems].reverse(), ...uniqueItems.sort(compareNewestFirst)]
    : [...uniqueItems.sort((first, second) => compareNewestFirst(second, first)), ...unsyncedItems];
}
