import {
  createRecurrenceRule,
  describeRecurrenceRule,
  parseRecurrenceRule,
} from "../rule";

test.each([
  ["daily", { frequency: "daily", day: null }],
  ["weekly:0", { frequency: "weekly", day: 0 }],
  ["monthly:31", { frequency: "monthly", day: 31 }],
])("parses %s", (rule, expected) => {
  expect(parseRecurrenceRule(rule)).toEqual(expected);
});

test.each([
  [{ frequency: "weekdays", day: 3 }, "weekdays"],
  [{ frequency: "weekly", day: 0 }, "weekly:0"],
  [{ frequency: "monthly", day: 15 }, "monthly:15"],
])("serializes %j as %s", (recurrence, expected) => {
  expect(createRecurrenceRule(recurrence)).toBe(expected);
});

test.each([
  ["daily", "Every day"],
  ["weekdays", "Every weekday"],
  ["weekly:5", "Every Friday"],
  ["monthly:11", "Every month on the 11th"],
  ["monthly:22", "Every month on the 22nd"],
])("describes %s as %s", (rule, expected) => {
  expect(describeRecurrenceRule(rule)).toBe(expected);
});
