import type { FlashListRef } from "@shopify/flash-list";
import { type RefObject, useLayoutEffect } from "react";

interface Props<Item> {
  listRef: RefObject<FlashListRef<Item> | null>;
  data: Item[] | undefined;
}

/**
 * When `data` changes, FlashList scrolls to keep its first visible row in place. This suppresses
 * that while the top of the list is visible, where it would hide the header and the new rows.
 * Render it before the list, so that its layout effect runs first.
 */
export function ListTopAnchor<Item>({ listRef, data }: Props<Item>): null {
  useLayoutEffect(() => {
    const list = listRef.current;
    if (list && list.getAbsoluteLastScrollOffset() <= list.getFirstItemOffset()) {
      list.prepareForLayoutAnimationRender();
    }
  }, [data, listRef]);
  return null;
}
