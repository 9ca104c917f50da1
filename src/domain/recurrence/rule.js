const WEEKDAY_NAMES = [
  "Sunday",
  "Monday",
  "Tuesday",
  "Wednesday",
  "Thursday",
  "Friday",
  "Saturday",
];
const IRREGULAR_ORDINAL_SUFFIXES = {
  1: "st",
  2: "nd",
  3: "rd",
  21: "st",
  22: "nd",
  23: "rd",
  31: "st",
};

/**
 * Returns `{ frequency, day }` for a stored rule. `frequency` is "daily", "weekdays", "weekly" or
 * "monthly"; `day` is the weekday (Sunday is 0), the day of the month, or null.
 */
export function parseRecurrenceRule(rule) {
  const [frequency, day] = rule.split(":");
  return { frequency, day: day === undefined ? null : Number(day) };
}

/** The inverse of `parseRecurrenceRule`. `day` is ignored for "daily" and "weekdays". */
export function createRecurrenceRule({ frequency, day }) {
  const hasDay = frequency === "weekly" || frequency === "monthly";
  return hasDay ? `${frequency}:${day}` : frequency;
}

/** Returns the label of `rule`: "Every Friday", "Every month on the 15th". */
export function describeRecurrenceRule(rule) {
  const { frequency, day } = parseRecurrenceRule(rule);
  switch (frequency) {
    case "daily":
      return "Every day";
    case "weekdays":
      return "Every weekday";
    case "weekly":
      return `Every ${WEEKDAY_NAMES[day]}`;
    default:
      return `Every month on the ${day}${IRREGULAR_ORDINAL_SUFFIXES[day] ?? "th"}`;
  }
}
