import fc from "fast-check";
import { formatMinutes } from "../../dateFormats";
import { MAX_STEP_MINUTES } from "../../limits";
import { parseMinutes, validateMinutes } from "../minutes";

test.each([
  ["45", 45],
  [" 45 min ", 45],
  ["45m", 45],
  ["45 Minutes", 45],
  ["45’", 45],
  ["４５", 45],
  ["~20 mins.", 20],
  ["about 2 hrs", 120],
  ["1h 30", 90],
  ["1h30m", 90],
  ["1 hour and 30 minutes", 90],
  ["1.5h", 90],
  ["1,5 h", 90],
  [".5h", 30],
  ["1:30", 90],
  ["Half an hour", 30],
])("parses %p as %p minutes", (text, expectedMinutes) => {
  expect(parseMinutes(text)).toBe(expectedMinutes);
});

test("parses every formatted estimate to its value", () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: MAX_STEP_MINUTES }), (minutes) => {
      expect(parseMinutes(formatMinutes(minutes))).toBe(minutes);
    }),
    { seed: 1 },
  );
});

test.each(["soon", "-5", "1:75", "2 days", "1e3", "10-15", "1.5", "1,000"])(
  "rejects %p with an example",
  (text) => {
    expect(validateMinutes(text)).toMatch("“45 min”");
  },
);

test("rejects an estimate above the limit and names the limit", () => {
  expect(validateMinutes("24h 1")).toMatch("up to 24 hours");
});

test.each(["", "0", "24h"])("accepts %p", (text) => {
  expect(validateMinutes(text)).toBeUndefined();
});
