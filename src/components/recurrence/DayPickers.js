import { View } from "react-native";
import { formatDate } from "../../domain/dateFormats";
import { addDaysToDate } from "../../domain/dates";
import { useCalendar } from "../../hooks/useCalendar";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";
import { useStyles } from "./DayPickers.styles";

const DAYS_PER_WEEK = 7;

const MONTH_DAY_OPTIONS = Array.from({ length: 31 }, (_, index) => ({
  day: index + 1,
  label: `Day ${index + 1}`,
  shortLabel: String(index + 1),
}));

function DayGrid({ label, options, value, onChange }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {options.map((option) => {
        const isSelected = option.day === value;
        return (
          <Touchable
            key={option.day}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.day)}
            style={[styles.day, isSelected && styles.selectedDay]}
          >
            <Text
              variant="captionStrong"
              color={isSelected ? "onPrimary" : "primary"}
              maxFontSizeMultiplier={1.4}
            >
              {option.shortLabel}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

/** `value` is a weekday, where Sunday is 0. */
export function WeekdayPicker(props) {
  const { openWeek, weekStartsOn, locale } = useCalendar();
  const options = Array.from({ length: DAYS_PER_WEEK }, (_, index) => {
    const date = addDaysToDate(openWeek.startDate, index);
    return {
      day: (weekStartsOn + index) % DAYS_PER_WEEK,
      label: formatDate(date, locale, { weekday: "long" }),
      shortLabel: formatDate(date, locale, { weekday: "short" }),
    };
  });
  return <DayGrid label="Day of the week" options={options} {...props} />;
}

export function MonthDayPicker(props) {
  return (
    <DayGrid label="Day of the month" options={MONTH_DAY_OPTIONS} {...props} />
  );
}
