import { describeInTimeZones } from "../../../../dev/testing/timeZones";
import { addDaysToDate } from "../../dates";
import { getFirstDeadline, getNextDeadline } from "../schedule";

test.each([
  ["on its day", "daily", "2027-01-11", "2027-01-11", "2027-01-12"],
  [
    "on a Friday",
    "weekdays",
    "2027-01-15T08:30",
    "2027-01-15",
    "2027-01-18T08:30",
  ],
  ["early", "weekly:5", "2027-01-15", "2027-01-11", "2027-01-22"],
  ["three weeks late", "weekly:5", "2027-01-15", "2027-02-05", "2027-02-12"],
  ["without a deadline", "weekly:5", null, "2027-01-11", "2027-01-15"],
  [
    "before a short month",
    "monthly:31",
    "2027-01-31",
    "2027-01-31",
    "2027-02-28",
  ],
  [
    "before a leap February",
    "monthly:31",
    "2028-01-31",
    "2028-01-31",
    "2028-02-29",
  ],
  ["in a short month", "monthly:31", "2027-02-28", "2027-02-28", "2027-03-31"],
])(
  "computes the next deadline of a task completed %s",
  (_, rule, deadline, today, expectedDeadline) => {
    expect(getNextDeadline(rule, deadline, today)).toBe(expectedDeadline);
  },
);

test.each([
  ["sets a missing deadline", "daily", null, "2027-01-11"],
  [
    "keeps a deadline on one of its days",
    "weekly:5",
    "2027-01-29T17:00",
    "2027-01-29T17:00",
  ],
  [
    "moves any other deadline to its first day",
    "weekly:2",
    "2027-01-15T17:00",
    "2027-01-12T17:00",
  ],
])("a new rule %s", (_, rule, deadline, expectedDeadline) => {
  expect(getFirstDeadline(rule, deadline, "2027-01-11")).toBe(expectedDeadline);
});

describeInTimeZones(({ shortDay, longDay }) => {
  test.each([shortDay, longDay])(
    "the time of day is kept on the DST change of %s",
    (date) => {
      const previousDate = addDaysToDate(date, -1);

      const deadline = getNextDeadline(
        "daily",
        `${previousDate}T02:30`,
        previousDate,
      );

      expect(deadline).toBe(`${date}T02:30`);
    },
  );
});
