// Constructing an Intl.DateTimeFormat takes milliseconds, too long for each card of a list.
const formatterCache = new Map();

/**
 * Formats a date or deadline string with the Intl.DateTimeFormat `options`. The wall-clock value
 * is parsed and formatted as UTC, so neither DST nor a change of time zone can shift it.
 */
export function formatDate(date, locale, options) {
  const cacheKey = `${locale} ${JSON.stringify(options)}`;
  if (!formatterCache.has(cacheKey))
    formatterCache.set(
      cacheKey,
      new Intl.DateTimeFormat(locale, { ...options, timeZone: "UTC" }),
    );
  const [day, time] = [date.slice(0, 10), date.slice(11, 16) || "00:00"];
  return formatterCache.get(cacheKey).format(new Date(`${day}T${time}Z`));
}

/** Returns "5 pm", "5:30 pm" or "17:00" for a deadline string with a time. */
export function formatTime(deadline, locale) {
  return formatDate(deadline, locale, { hour: "numeric", minute: "2-digit" })
    .toLowerCase()
    .replace(/(?::00)?\s([ap]m)$/, " $1");
}

/** Returns "11 – 17 January", "January 11 – 17" or "28 December – 3 January". */
export function formatDateRange({ startDate, endDate }, locale) {
  const formatDay = (date) => formatDate(date, locale, { day: "numeric" });
  const [start, end] = [startDate, endDate].map((date) =>
    formatDate(date, locale, { day: "numeric", month: "long" }),
  );

  if (startDate.slice(0, 7) !== endDate.slice(0, 7)) return `${start} – ${end}`;
  const isDayFirst = start.startsWith(formatDay(startDate));
  return isDayFirst
    ? `${formatDay(startDate)} – ${end}`
    : `${start} – ${formatDay(endDate)}`;
}

/** Returns "20 min", "2 h" or "1 h 30 min". */
export function formatMinutes(totalMinutes) {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}
