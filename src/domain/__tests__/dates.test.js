import { describeInTimeZones } from "../../../dev/testing/timeZones";
import {
  addDaysToDate,
  countDaysBetween,
  getCalendarWeek,
  toDateString,
} from "../dates";

const HOUR_MS = 3_600_000;

const addUtcDays = (date, dayCount) =>
  new Date(Date.parse(date) + dayCount * 24 * HOUR_MS)
    .toISOString()
    .slice(0, 10);

describeInTimeZones(({ shortDay, longDay }) => {
  describe.each([
    { date: shortDay, hourCount: 23 },
    { date: longDay, hourCount: 25 },
  ])("on a day of $hourCount hours", ({ date, hourCount }) => {
    const nextDate = addUtcDays(date, 1);

    test("the process observes the clock change", () => {
      const duration =
        new Date(`${nextDate}T00:00`) - new Date(`${date}T00:00`);

      expect(duration / HOUR_MS).toBe(hourCount);
    });

    test.each(["00:00", "23:59"])("%s belongs to the local day", (time) => {
      expect(toDateString(new Date(`${date}T${time}`))).toBe(date);
    });

    test("adding a day gives the next date", () => {
      expect(addDaysToDate(date, 1)).toBe(nextDate);
    });

    test("subtracting a day from the next date gives the date", () => {
      expect(addDaysToDate(nextDate, -1)).toBe(date);
    });

    test("the day counts as one day", () => {
      expect(countDaysBetween(date, nextDate)).toBe(1);
    });

    test("the day ends a week that starts on Monday", () => {
      expect(getCalendarWeek(date, 1)).toEqual({
        startDate: addUtcDays(date, -6),
        endDate: date,
      });
    });

    test("the day begins a week that starts on Sunday", () => {
      expect(getCalendarWeek(nextDate, 0)).toEqual({
        startDate: date,
        endDate: addUtcDays(date, 6),
      });
    });
  });
});
