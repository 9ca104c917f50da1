import { runInThisContext } from "node:vm";

// Jest gives tests a copy of `process.env`, and only the original sets the time zone of `Date`.
const { env } = runInThisContext("process");
const DEFAULT_TIME_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;

/** In 2027, `shortDay` has 23 hours and lacks 02:00 to 02:59; `longDay` has 25. Both are Sundays. */
const TIME_ZONES = [
  {
    timeZone: "America/New_York",
    shortDay: "2027-03-14",
    longDay: "2027-11-07",
  },
  { timeZone: "Europe/Berlin", shortDay: "2027-03-28", longDay: "2027-10-31" },
  {
    timeZone: "Pacific/Auckland",
    shortDay: "2027-09-26",
    longDay: "2027-04-04",
  },
];

export function setTimeZone(timeZone) {
  env.TZ = timeZone;
}

/** Calls `defineTests({ timeZone, shortDay, longDay })` for each zone. Its tests run in that zone. */
export function describeInTimeZones(defineTests) {
  describe.each(TIME_ZONES)("in $timeZone", (zone) => {
    beforeEach(() => setTimeZone(zone.timeZone));
    afterEach(() => setTimeZone(DEFAULT_TIME_ZONE));
    defineTests(zone);
  });
}
