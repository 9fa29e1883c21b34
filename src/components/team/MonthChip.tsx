import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useSheet } from "../../hooks/useSheet";
import { addMonths, getMonth, getToday } from "../../utils/dates";
import { formatMonth } from "../../utils/formatDates";
import { Chip } from "../common/Chip";
import { OptionSheet } from "../forms/OptionSheet";

/** This month back to the same month of last year. */
const MONTH_COUNT = 13;

interface Props {
  month: string;
  onChange: (month: string) => void;
}

export function MonthChip({ month, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const [sheet, openSheet] = useSheet();
  const months = Array.from({ length: MONTH_COUNT }, (_, index) =>
    addMonths(getMonth(getToday()), -index),
  );
  return (
    <>
      <Chip role="button" label={formatMonth(month)} endIcon="chevron-down" onPress={openSheet} />
      <OptionSheet
        {...sheet}
        title={t("team.month")}
        options={months.map((value) => ({ value, label: formatMonth(value) }))}
        selectedValue={month}
        onSelect={onChange}
      />
    </>
  );
}
