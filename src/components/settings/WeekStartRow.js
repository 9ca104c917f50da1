import { useState } from "react";
import { formatDate } from "../../domain/dateFormats";
import { getCalendarWeek } from "../../domain/dates";
import { useApp } from "../../hooks/useApp";
import { useCalendar } from "../../hooks/useCalendar";
import { Row } from "../common/Row";
import { PreferenceSheet } from "./PreferenceSheet";

// Monday, Saturday and Sunday.
const WEEK_START_DAYS = [1, 6, 0];

export function WeekStartRow() {
  const { localeWeekStartsOn } = useApp().services;
  const { today, weekStartsOn, locale } = useCalendar();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const formatWeekday = (day) =>
    formatDate(getCalendarWeek(today, day).startDate, locale, {
      weekday: "long",
    });
  const options = [
    {
      value: null,
      label: "Same as this phone",
      description: formatWeekday(localeWeekStartsOn),
    },
    ...WEEK_START_DAYS.map((day) => ({
      value: day,
      label: formatWeekday(day),
    })),
  ];

  return (
    <>
      <Row
        icon="calendar"
        label="Week starts on"
        value={formatWeekday(weekStartsOn)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <PreferenceSheet
          name="weekStartsOn"
          title="Week starts on"
          description="Weeks already in your Log keep their dates."
          options={options}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
