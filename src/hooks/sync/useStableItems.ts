import { copyWithStructuralSharing } from "@reduxjs/toolkit/query";
import { useMemo, useState } from "react";

function createItemStabilizer<Item extends { id: string | number }>(): (items: Item[]) => Item[] {
  let previousItems = new Map<Item["id"], Item>();
  return (items) => {
    const stableItems = items.map((item) =>
      copyWithStructuralSharing(previousItems.get(item.id), item),
    );
    previousItems = new Map(stableItems.map((item) => [item.id, item]));
    return stableItems;
  };
}

/**
 * Keeps the object identity of each unchanged item, so that its memoised row does not re-render.
 * RTK Query compares by index, which gives every row a new identity after an insertion.
 */
export function useStableItems<Item extends { id: string | number }>(
  items: Item[] | undefined,
): Item[] | undefined {
  const [stabilizeItems] = useState(createItemStabilizer<Item>);
  return useMemo(() => items && stabilizeItems(items), [items, stabilizeItems]);
}
