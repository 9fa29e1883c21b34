import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { colors, radii, spacing, tones } from "../../constants/theme";
import {
  addMonths,
  type DateRange,
  getMonth,
  getToday,
  getWeekdayIndex,
  listDates,
} from "../../utils/dates";
import { formatFullDate, formatMonth } from "../../utils/formatDates";
import { AppText } from "../common/AppText";
import { IconButton } from "../common/IconButton";
import { Touchable } from "../common/Touchable";

/** Just under a seventh, so that a rounding error cannot wrap Saturday. */
const DAY_WIDTH_PERCENT = 14.28;

export interface DateLimits {
  minDate?: string;
  maxDate?: string;
}

interface Props extends DateLimits {
  selection: DateRange | null;
  onSelectDate: (date: string) => void;
}

/** One month, from Sunday to Saturday, with the names of the app's locale files. */
export function MonthCalendar({
  selection,
  onSelectDate,
  minDate = "2000-01-01",
  maxDate = "2099-12-31",
}: Props): ReactElement {
  const { t } = useTranslation();
  const [month, setMonth] = useState(() => getMonth(selection?.to ?? getToday()));

  function renderDay(date: string, index: number): ReactElement {
    const isEndpoint = date === selection?.from || date === selection?.to;
    const isInside = selection !== null && date > selection.from && date < selection.to;
    const isDisabled = date < minDate || date > maxDate;
    return (
      <Touchable
        key={date}
        aria-label={formatFullDate(date)}
        aria-selected={isEndpoint || isInside}
        disabled={isDisabled}
        onPress={() => onSelectDate(date)}
        style={[
          styles.day,
          date === getToday() && styles.today,
          isInside && styles.inside,
          isEndpoint && styles.endpoint,
          isDisabled && styles.disabled,
        ]}
      >
        <AppText isBold={isEndpoint} color={isEndpoint ? colors.onPrimary : colors.text}>
          {index + 1}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View style={styles.calendar}>
      <View style={styles.row}>
        <IconButton
          icon="chevron-back"
          label={t("dates.previousMonth")}
          isDisabled={month <= getMonth(minDate)}
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <AppText variant="heading" isCentered style={styles.column}>
          {formatMonth(month)}
        </AppText>
        <IconButton
          icon="chevron-forward"
          label={t("dates.nextMonth")}
          isDisabled={month >= getMonth(maxDate)}
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </View>
      <WeekdayNames />
      <View style={styles.days}>
        <View style={{ width: `${getWeekdayIndex(`${month}-01`) * DAY_WIDTH_PERCENT}%` }} />
        {listDates(month).map(renderDay)}
      </View>
    </View>
  );
}

function WeekdayNames(): ReactElement {
  const { t } = useTranslation();
  return (
    <View aria-hidden style={styles.row}>
      {t("dates.shortWeekdays", { returnObjects: true }).map((name, index) => (
        <AppText key={index} variant="small" isCentered style={styles.column}>
          {name}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  calendar: { marginHorizontal: -spacing.md },
  row: { alignItems: "center", flexDirection: "row", marginBottom: spacing.xs },
  column: { flex: 1 },
  days: { flexDirection: "row", flexWrap: "wrap" },
  day: {
    alignItems: "center",
    borderRadius: radii.round,
    justifyContent: "center",
    minWidth: 0,
    width: `${DAY_WIDTH_PERCENT}%`,
  },
  today: { borderColor: colors.primary, borderWidth: 1 },
  inside: { backgroundColor: tones.primary.tint },
  endpoint: { backgroundColor: colors.primary },
  disabled: { opacity: 0.3 },
});
