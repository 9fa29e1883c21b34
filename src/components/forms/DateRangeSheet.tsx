import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import {
  addDays,
  addMonths,
  type DateRange,
  getMonth,
  getMonthRange,
  getToday,
} from "../../utils/dates";
import { formatDateRange } from "../../utils/formatDates";
import { Button } from "../common/Button";
import { Chip } from "../common/Chip";
import { ChipRow } from "../common/ChipRow";
import { Sheet, type SheetState } from "../common/Sheet";
import { WrapRow } from "../common/WrapRow";
import { MonthCalendar } from "./MonthCalendar";

interface Preset {
  name: "today" | "lastSevenDays" | "thisMonth" | "lastMonth" | "lastTwelveMonths";
  range: DateRange;
}

function getPresets(today: string): Preset[] {
  const month = getMonth(today);
  return [
    { name: "today", range: { from: today, to: today } },
    { name: "lastSevenDays", range: { from: addDays(today, -6), to: today } },
    { name: "thisMonth", range: { from: `${month}-01`, to: today } },
    { name: "lastMonth", range: getMonthRange(addMonths(month, -1)) },
    { name: "lastTwelveMonths", range: { from: `${addMonths(month, -11)}-01`, to: today } },
  ];
}

interface Props extends SheetState {
  selectedRange: DateRange | null;
  onSelect: (range: DateRange) => void;
  /** Adds an "Any date" button. */
  onClear?: () => void;
}

/** Picks a range up to today, from presets or by its first and last day. */
export function DateRangeSheet(props: Props): ReactElement | null {
  return props.isOpen ? <OpenDateRangeSheet {...props} /> : null;
}

function OpenDateRangeSheet({ selectedRange, onSelect, onClear, ...sheet }: Props): ReactElement {
  const { t } = useTranslation();
  const [range, setRange] = useState(selectedRange);
  const [firstDate, setFirstDate] = useState<string | null>(null);

  function selectDate(date: string): void {
    const otherDate = firstDate ?? date;
    setRange(date < otherDate ? { from: date, to: otherDate } : { from: otherDate, to: date });
    setFirstDate(firstDate ? null : date);
  }

  function applyRange(appliedRange: DateRange | null): void {
    sheet.onClose();
    if (appliedRange) onSelect(appliedRange);
    else onClear?.();
  }

  return (
    <Sheet
      {...sheet}
      title={t("dates.chooseRange")}
      subtitle={range ? formatDateRange(range) : t("dates.chooseRangeHint")}
      footer={
        <WrapRow>
          {onClear && (
            <Button
              label={t("dates.anyDate")}
              variant="outlined"
              onPress={() => applyRange(null)}
            />
          )}
          <Button label={t("common.apply")} isDisabled={!range} onPress={() => applyRange(range)} />
        </WrapRow>
      }
    >
      <ChipRow>
        {getPresets(getToday()).map((preset) => (
          <Chip
            key={preset.name}
            role="radio"
            label={t(`dates.${preset.name}`)}
            isSelected={preset.range.from === range?.from && preset.range.to === range.to}
            onPress={() => applyRange(preset.range)}
          />
        ))}
      </ChipRow>
      <MonthCalendar selection={range} maxDate={getToday()} onSelectDate={selectDate} />
    </Sheet>
  );
}
