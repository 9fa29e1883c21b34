import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useSheet } from "../../../hooks/useSheet";
import { addDays, getToday } from "../../../utils/dates";
import { formatDate, formatRelativeDate } from "../../../utils/formatDates";
import { Chip } from "../../common/Chip";
import { ChipRow } from "../../common/ChipRow";
import { Notice } from "../../feedback/Notice";
import { DateSheet } from "../../forms/DateSheet";

interface Props {
  value: string | null;
  onChange: (date: string | null) => void;
}

export function NextDatePicker({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const [dateSheet, openDateSheet] = useSheet();
  const today = getToday();
  const presets = [
    { date: addDays(today, 1), label: t("dates.tomorrow") },
    { date: addDays(today, 3), label: t("followUp.inThreeDays") },
    { date: addDays(today, 7), label: t("followUp.inOneWeek") },
    { date: null, label: t("followUp.noReminder") },
  ];
  const customDate = presets.some(({ date }) => date === value) ? null : value;
  return (
    <>
      <ChipRow>
        {presets.map(({ date, label }) => (
          <Chip
            key={label}
            role="radio"
            label={label}
            isSelected={date === value}
            onPress={() => onChange(date)}
          />
        ))}
        <Chip
          role="button"
          icon="calendar-outline"
          label={customDate ? formatRelativeDate(customDate) : t("followUp.chooseDate")}
          isSelected={customDate !== null}
          onPress={openDateSheet}
        />
      </ChipRow>
      {value !== null && value > today && (
        <Notice
          tone="info"
          icon="alarm"
          message={t("followUp.reminder", { date: formatDate(value) })}
        />
      )}
      <DateSheet
        {...dateSheet}
        title={t("followUp.next")}
        selectedDate={value}
        minDate={today}
        onSelect={onChange}
      />
    </>
  );
}
