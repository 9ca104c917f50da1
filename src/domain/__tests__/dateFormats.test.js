import { describeInTimeZones } from "../../../dev/testing/timeZones";
import { formatDateRange, formatMinutes } from "../dateFormats";

describeInTimeZones(() => {
  test.each([
    ["2027-01-11", "2027-01-17", "en-GB", "11 – 17 January"],
    ["2027-01-11", "2027-01-17", "en-US", "January 11 – 17"],
    ["2026-12-28", "2027-01-03", "en-GB", "28 December – 3 January"],
  ])(
    "formats %s to %s in %s as %p",
    (startDate, endDate, locale, expectedLabel) => {
      expect(formatDateRange({ startDate, endDate }, locale)).toBe(
        expectedLabel,
      );
    },
  );
});

test.each([
  [20, "20 min"],
  [120, "2 h"],
  [90, "1 h 30 min"],
])("formats %p minutes as %p", (minutes, expectedLabel) => {
  expect(formatMinutes(minutes)).toBe(expectedLabel);
});
