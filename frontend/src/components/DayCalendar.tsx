import type { DayRange } from "@ride-tracker/core/trips";
import { formatISO } from "date-fns/formatISO";
import { parseISO } from "date-fns/parseISO";
import { createContext, useContext, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Calendar, type DateData } from "react-native-calendars";
import { TOUCH_SIZE, radius, useTheme } from "../constants/theme";
import { useFormat } from "../i18n";
import { Button, RoundButton } from "./Button";
import { Chip, ChipRow } from "./Chip";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const MONDAY = 1;
/** No GPS track is older. */
const FIRST_YEAR = 1995;
/** 1 January 2024 was a Monday. */
const WEEK = [1, 2, 3, 4, 5, 6, 7].map((day) => new Date(2024, 0, day));

// The calendar's own header and days are English, unlabelled and under 44 points.

function MonthHeader({
  month,
  addMonth,
}: {
  month: { getTime(): number };
  addMonth(count: number): void;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [choosingYear, setChoosingYear] = useState(false);
  const [thisYear] = useState(() => new Date().getFullYear());
  const years = Array.from(
    { length: thisYear - FIRST_YEAR + 1 },
    (_, back) => thisYear - back,
  );
  const weekday = new Intl.DateTimeFormat(format.locale, { weekday: "short" });
  // The calendar gives a moment in UTC, which may be in another month here.
  const utc = new Date(month.getTime());
  const title = format.date(
    new Date(utc.getUTCFullYear(), utc.getUTCMonth()),
    "monthYear",
  );
  return (
    <>
      <View style={styles.row}>
        <RoundButton
          variant="bare"
          icon="chevron-left"
          label={t("trips.filter.previousMonth")}
          onPress={() => addMonth(-1)}
        />
        <Button
          variant="link"
          icon="menu-down"
          label={title}
          aria-label={t("trips.filter.chooseYear", { month: title })}
          aria-expanded={choosingYear}
          style={styles.cell}
          onPress={() => setChoosingYear(!choosingYear)}
        />
        <RoundButton
          variant="bare"
          icon="chevron-right"
          label={t("trips.filter.nextMonth")}
          onPress={() => addMonth(1)}
        />
      </View>
      {choosingYear && (
        <ChipRow>
          {years.map((year) => (
            <Chip
              key={year}
              role="radio"
              label={format.plainNumber(year)}
              selected={year === utc.getUTCFullYear()}
              onPress={() => {
                addMonth(12 * (year - utc.getUTCFullYear()));
                setChoosingYear(false);
              }}
            />
          ))}
        </ChipRow>
      )}
      <View style={styles.row}>
        {WEEK.map((day) => (
          <Text key={day.getDay()} variant="label" center style={styles.cell}>
            {weekday.format(day)}
          </Text>
        ))}
      </View>
    </>
  );
}

const ChosenRange = createContext<DayRange>({});

function Day({
  date,
  state,
  onPress,
}: {
  date?: DateData;
  state?: string;
  onPress?(date?: DateData): void;
}): ReactNode {
  const { colors } = useTheme();
  const format = useFormat();
  const { firstDay = "", lastDay = "" } = useContext(ChosenRange);
  if (!date) return null;
  const day = date.dateString;
  const isEnd = day === firstDay || day === lastDay;
  const isChosen = day >= firstDay && day <= lastDay;
  const fill = isEnd ? "accent" : isChosen ? "track" : "clear";
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChosen}
      aria-label={format.date(parseISO(day))}
      disabled={state === "disabled"}
      onPress={() => onPress?.(date)}
      style={styles.day}
    >
      <View
        style={[
          styles.circle,
          {
            backgroundColor: colors[fill],
            borderColor: colors[state === "today" ? "accent" : "clear"],
          },
        ]}
      >
        <Text variant="rowTitle" tabular color={isEnd ? "onAccent" : "text"}>
          {date.day}
        </Text>
      </View>
    </Touchable>
  );
}

export const dayOf = (moment: number | string): string =>
  formatISO(new Date(moment), { representation: "date" });

interface DayCalendarProps {
  chosen: DayRange;
  /** The days that can be picked. */
  allowed?: DayRange;
  onPick(day: string): void;
}

export function DayCalendar({
  chosen,
  allowed,
  onPick,
}: DayCalendarProps): ReactNode {
  const { colors } = useTheme();
  const [opensOn] = useState(() => chosen.firstDay ?? dayOf(Date.now()));
  return (
    <ChosenRange value={chosen}>
      <Calendar
        initialDate={opensOn}
        minDate={allowed?.firstDay}
        maxDate={allowed?.lastDay}
        firstDay={MONDAY}
        hideExtraDays
        customHeader={MonthHeader}
        dayComponent={Day}
        onDayPress={({ dateString }) => onPick(dateString)}
        theme={{ calendarBackground: colors.clear, weekVerticalMargin: 0 }}
        style={styles.calendar}
      />
    </ChosenRange>
  );
}

const styles = StyleSheet.create({
  // Room for six weeks, so that the month buttons stay under the thumb.
  calendar: { minHeight: 7.5 * TOUCH_SIZE, paddingLeft: 0, paddingRight: 0 },
  row: { flexDirection: "row", alignItems: "center" },
  cell: { flex: 1 },
  day: {
    alignSelf: "stretch",
    height: TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
  circle: {
    minWidth: 36,
    height: 36,
    borderRadius: radius.round,
    borderWidth: 1.5,
    alignItems: "center",
    justifyContent: "center",
  },
});
