import { addDaysToDate } from "../../dates";
import { buildAnalytics, getRangeStartDate } from "../analytics";
import { describeFocus, describeOpenTasks } from "../analyticsText";
import { createCalendar, createSummary } from "./fixtures";

const FIVE_YEARS = Array.from({ length: 260 }, (_, index) =>
  createSummary(addDaysToDate("2027-01-04", -7 * index), [1, 2 + (index % 2)]),
);

const getColumnCounts = (weeks) =>
  buildAnalytics(weeks).columns.map((column) => column.doneCount);
const describeWeeks = (weeks) =>
  describeFocus(buildAnalytics(weeks), createCalendar());

describe("buildAnalytics", () => {
  test("a calendar week without a Wrap-Up is an empty column", () => {
    const weeks = [
      createSummary("2026-12-14", [2]),
      createSummary("2027-01-04", [5]),
    ];

    expect(getColumnCounts(weeks)).toEqual([2, 0, 0, 5]);
  });

  test("two Wrap-Ups of one calendar week share a column", () => {
    const weeks = [
      createSummary("2027-01-04", [2]),
      createSummary("2027-01-04", [5]),
    ];

    expect(getColumnCounts(weeks)).toEqual([7]);
  });

  test("a week closed under another weekStartsOn keeps its dates", () => {
    const weeks = [
      createSummary("2026-12-28", [2]),
      createSummary("2027-01-03", [5]),
    ];

    expect(buildAnalytics(weeks).columns).toMatchObject([
      { startDate: "2026-12-28" },
      { startDate: "2027-01-03" },
    ]);
  });

  test("260 weeks become 26 columns of weekly averages", () => {
    expect(getColumnCounts(FIVE_YEARS)).toEqual(Array(26).fill(3.5));
  });
});

test("a range starts three days before its first week, for weeks with another first day", () => {
  expect(getRangeStartDate("2027-01-11", 2)).toBe("2027-01-01");
});

describe("describeFocus", () => {
  test.each([
    [[3], "All of last week went to Critical work"],
    [[1, 0, 2], "Most of last week went to Demands"],
    [[4, 7, 2, 1], "Half of last week went to Strategic work"],
    [[1, 1, 1, 2], "40% of last week went to Drains"],
    [[2, 2, 1], "Critical and Strategic got equal shares of last week"],
    [
      [1, 1, 0, 1],
      "Critical, Strategic and Drains got equal shares of last week",
    ],
    [[1, 1, 1, 1], "All four zones got equal shares of last week"],
  ])("describes the zone counts %j as “%s”", (doneCounts, expected) => {
    expect(describeWeeks([createSummary("2027-01-04", doneCounts)]).title).toBe(
      expected,
    );
  });

  test.each([
    ["2027-01-11", "of this week"],
    ["2026-11-02", "of your latest week"],
  ])("describes the week of %s with “%s”", (startDate, expected) => {
    expect(describeWeeks([createSummary(startDate, [1])]).title).toMatch(
      expected,
    );
  });

  test("gives the counts and the span behind the sentence", () => {
    expect(describeWeeks(FIVE_YEARS)).toEqual({
      title: "Most of these 260 weeks went to Strategic work",
      caption: "650 of 910 finished tasks · Jan 2022 – Jan 2027",
    });
  });
});

test("describeOpenTasks names the zone that holds most of the Board", () => {
  expect(describeOpenTasks({ 1: 1, 2: 2, 3: 0, 4: 0 })).toEqual({
    title: "Most of your board is Strategic work",
    caption: "2 of 3 open tasks",
  });
});
