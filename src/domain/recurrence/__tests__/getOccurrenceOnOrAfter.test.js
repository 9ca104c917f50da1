import { getOccurrenceOnOrAfter } from "../getOccurrenceOnOrAfter";

test.each([
  ["daily", "2027-01-11", "2027-01-11"],
  ["weekdays", "2027-01-15", "2027-01-15"],
  ["weekdays", "2027-01-16", "2027-01-18"],
  ["weekly:5", "2027-01-15", "2027-01-15"],
  ["weekly:5", "2027-01-16", "2027-01-22"],
  ["monthly:15", "2027-01-15", "2027-01-15"],
  ["monthly:15", "2027-12-16", "2028-01-15"],
  ["monthly:31", "2027-02-01", "2027-02-28"],
  ["monthly:30", "2028-01-31", "2028-02-29"],
])("%s on or after %s is %s", (rule, date, expectedDate) => {
  const occurrence = getOccurrenceOnOrAfter(rule, new Date(`${date}T18:30`));

  expect(occurrence).toEqual(new Date(`${expectedDate}T00:00`));
});
