import { addMonthLabels, describeWeekMix, formatWeekDates } from "../log";
import { createCalendar, createSummary, createWeek } from "./fixtures";

test("labels each month once, and puts the New Year week in January", () => {
  const weeks = ["2027-01-04", "2026-12-28", "2026-12-21", "2025-12-15"].map(
    createWeek,
  );

  const labels = addMonthLabels(weeks, createCalendar()).map(
    (week) => week.monthLabel,
  );

  expect(labels).toEqual(["January", null, "December 2026", "December 2025"]);
});

test.each([
  ["2027-01-04", "en-GB", "4 – 10 January"],
  ["2026-12-28", "en-GB", "28 December – 3 January"],
  ["2026-12-21", "en-US", "December 21 – 27, 2026"],
])("formats the week of %s in %s as %s", (startDate, locale, expected) => {
  expect(
    formatWeekDates(createWeek(startDate), { today: "2027-01-15", locale }),
  ).toBe(expected);
});

test.each([
  [[], "A quiet week"],
  [[0, 3], "All Strategic"],
  [[4, 3, 2], "Mostly Critical"],
  [[4, 4, 3, 1], "An even split"],
])("describes the zone counts %j as “%s”", (doneCounts, expected) => {
  expect(describeWeekMix(createSummary("2027-01-04", doneCounts))).toBe(
    expected,
  );
});

test("names a week's top two tags", () => {
  const tags = [{ name: "Launch" }, { name: "Hiring" }, { name: "Home" }];

  const description = describeWeekMix({
    ...createSummary("2027-01-04", [1]),
    tags,
  });

  expect(description).toBe("All Critical · Launch, Hiring");
});
