import { useCallback, useState } from "react";

import type { SheetState } from "../components/common/Sheet";

/** Returns the props to spread on a sheet, and the function that opens it. */
export function useSheet(): [sheet: SheetState, openSheet: () => void] {
  const [isOpen, setIsOpen] = useState(false);
  const onClose = useCallback(() => setIsOpen(false), []);
  const openSheet = useCallback(() => setIsOpen(true), []);
  return [{ isOpen, onClose }, openSheet];
}
