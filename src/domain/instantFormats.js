const LONG_DATE = { day: "numeric", month: "long", year: "numeric" };

/** Returns "11 January 2027" for epoch milliseconds. */
export function formatLongDate(time, locale) {
  return new Date(time).toLocaleDateString(locale, LONG_DATE);
}

/** Returns "11 January 2027 at 17:00" for epoch milliseconds. */
export function formatLongDateTime(time, locale) {
  return new Date(time).toLocaleString(locale, {
    ...LONG_DATE,
    hour: "numeric",
    minute: "2-digit",
  });
}
