import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Calendar, type DateData } from "react-native-calendars";

import { colors, radii, spacing, tones } from "../../constants/theme";
import { addMonths, type DateRange, getMonth, getToday } from "../../utils/dates";
import { formatFullDate, formatMonth } from "../../utils/formatDates";
import { AppText } from "../common/AppText";
import { IconButton } from "../common/IconButton";
import { Touchable } from "../common/Touchable";

export interface DateLimits {
  minDate?: string;
  maxDate?: string;
}

interface Props extends DateLimits {
  selection: DateRange | null;
  onSelectDate: (date: string) => void;
}

/** The library lays out the days; names and labels come from the app's locale files. */
export function MonthCalendar({
  selection,
  onSelectDate,
  minDate = "2000-01-01",
  maxDate = "2099-12-31",
}: Props): ReactElement {
  const { t } = useTranslation();
  const [month, setMonth] = useState(() => getMonth(selection?.to ?? getToday()));

  function renderDay({ date }: { date?: DateData }): ReactElement | null {
    if (!date) return null;
    const { dateString, day } = date;
    const isEndpoint = dateString === selection?.from || dateString === selection?.to;
    const isInside = selection !== null && dateString > selection.from && dateString < selection.to;
    const isDisabled = dateString < minDate || dateString > maxDate;
    return (
      <Touchable
        aria-label={formatFullDate(dateString)}
        aria-selected={isEndpoint || isInside}
        disabled={isDisabled}
        onPress={() => onSelectDate(dateString)}
        style={[
          styles.day,
          dateString === getToday() && styles.today,
          isInside && styles.inside,
          isEndpoint && styles.endpoint,
          isDisabled && styles.disabled,
        ]}
      >
        <AppText isBold={isEndpoint} color={isEndpoint ? colors.onPrimary : colors.text}>
          {day}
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
      <Calendar
        key={month}
        current={`${month}-01`}
        customHeader={WeekdayNames}
        dayComponent={renderDay}
        hideExtraDays
        theme={{ weekVerticalMargin: 0 }}
      />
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
  day: {
    alignItems: "center",
    alignSelf: "stretch",
    borderRadius: radii.round,
    justifyContent: "center",
    minWidth: 0,
  },
  today: { borderColor: colors.primary, borderWidth: 1 },
  inside: { backgroundColor: tones.primary.tint },
  endpoint: { backgroundColor: colors.primary },
  disabled: { opacity: 0.3 },
});
