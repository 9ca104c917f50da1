import {
  describeInTimeZones,
  setTimeZone,
} from "../../../dev/testing/timeZones";
import { addDaysToDate } from "../dates";
import {
  formatAbsoluteDeadline,
  formatDeadline,
  getDeadlineChoices,
  isOverdue,
} from "../deadlines";

const MONDAY = "2027-01-11";

test.each([
  ["2027-01-10", "en-GB", "Yesterday"],
  ["2027-01-11T17:00", "en-US", "Today, 5 pm"],
  ["2027-01-11T17:00", "en-GB", "Today, 17:00"],
  ["2027-01-12T00:30", "en-US", "Tomorrow, 12:30 am"],
  ["2027-01-15", "en-GB", "Fri 15 Jan"],
  ["2028-01-14", "en-US", "Fri, Jan 14, 2028"],
])("formats %s in %s as %p", (deadline, locale, expectedLabel) => {
  expect(formatDeadline(deadline, MONDAY, locale)).toBe(expectedLabel);
});

test("formats today's deadline with its date for later reading", () => {
  expect(formatAbsoluteDeadline(MONDAY, "en-GB", MONDAY)).toBe("Mon 11 Jan");
});

test("offers no date twice when tomorrow is a Friday", () => {
  expect(getDeadlineChoices("2027-01-14")).toEqual([
    { label: "Today", date: "2027-01-14" },
    { label: "Tomorrow", date: "2027-01-15" },
    { label: "Monday", date: "2027-01-18" },
    { label: "Next Friday", date: "2027-01-22" },
  ]);
});

describeInTimeZones(({ shortDay, longDay }) => {
  describe.each([shortDay, longDay])("on %s", (date) => {
    const nextDate = addDaysToDate(date, 1);

    test.each([
      [date, `${date}T23:59`, false],
      [date, `${nextDate}T00:00`, true],
      [`${date}T17:00`, `${date}T17:00`, false],
      [`${date}T17:00`, `${date}T17:01`, true],
    ])("isOverdue(%s) at %s is %s", (deadline, time, expectedResult) => {
      expect(isOverdue(deadline, new Date(time))).toBe(expectedResult);
    });

    test("the next date is labelled Tomorrow", () => {
      expect(formatDeadline(nextDate, date, "en-GB")).toBe("Tomorrow");
    });

    test("the date keeps its weekday", () => {
      expect(formatAbsoluteDeadline(date, "en-GB")).toMatch(/^Sun/);
    });

    test("the quick choice Friday is five days ahead", () => {
      expect(getDeadlineChoices(date)).toContainEqual({
        label: "Friday",
        date: addDaysToDate(date, 5),
      });
    });
  });

  test("a time in the skipped hour is shown as entered", () => {
    expect(formatDeadline(`${shortDay}T02:30`, shortDay, "en-US")).toBe(
      "Today, 2:30 am",
    );
  });

  test("a time in the skipped hour is overdue after the clock change", () => {
    expect(isOverdue(`${shortDay}T02:30`, new Date(`${shortDay}T03:00`))).toBe(
      true,
    );
  });

  test("a label stays the same after the time zone changes", () => {
    const getLabel = () => formatDeadline("2027-01-15T17:00", MONDAY, "en-US");
    const initialLabel = getLabel();

    setTimeZone("Pacific/Honolulu");

    expect([initialLabel, getLabel()]).toEqual([
      "Fri, Jan 15, 5 pm",
      "Fri, Jan 15, 5 pm",
    ]);
  });
});
