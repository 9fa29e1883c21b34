import type { ReactElement } from "react";

import { Sheet, type SheetState } from "../common/Sheet";
import { type DateLimits, MonthCalendar } from "./MonthCalendar";

interface Props extends SheetState, DateLimits {
  title: string;
  selectedDate: string | null;
  onSelect: (date: string) => void;
}

export function DateSheet({
  selectedDate,
  onSelect,
  minDate,
  maxDate,
  ...sheet
}: Props): ReactElement {
  return (
    <Sheet {...sheet}>
      <MonthCalendar
        selection={selectedDate ? { from: selectedDate, to: selectedDate } : null}
        minDate={minDate}
        maxDate={maxDate}
        onSelectDate={(date) => {
          sheet.onClose();
          onSelect(date);
        }}
      />
    </Sheet>
  );
}
