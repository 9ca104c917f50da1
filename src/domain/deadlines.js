import { lightFormat } from "date-fns/lightFormat";
import { nextFriday } from "date-fns/nextFriday";
import { nextMonday } from "date-fns/nextMonday";
import { parseISO } from "date-fns/parseISO";
import { formatDate, formatTime } from "./dateFormats";
import { addDaysToDate, countDaysBetween, toDateString } from "./dates";

const RELATIVE_DAY_LABELS = { [-1]: "Yesterday", 0: "Today", 1: "Tomorrow" };

export function hasDeadlineTime(deadline) {
  return deadline.includes("T");
}

export function getDeadlineDate(deadline) {
  return deadline.slice(0, 10);
}

/** Returns `deadline` moved to `date`, with its time if it has one. */
export function replaceDeadlineDate(deadline, date) {
  return date + deadline.slice(date.length);
}

/** Returns the quick choices `{ label, date }` in date order. */
export function getDeadlineChoices(today) {
  const tomorrow = addDaysToDate(today, 1);
  return [
    { label: "Today", date: today },
    { label: "Tomorrow", date: tomorrow },
    { label: "Friday", date: toDateString(nextFriday(parseISO(tomorrow))) },
    { label: "Monday", date: toDateString(nextMonday(parseISO(tomorrow))) },
  ]
    .sort((a, b) => (a.date < b.date ? -1 : 1))
    .map(({ label, date }) => ({
      label: countDaysBetween(today, date) >= 7 ? `Next ${label}` : label,
      date,
    }));
}

/** Returns the deadline string with a time for a Date or for epoch milliseconds. */
export function toTimedDeadline(time) {
  return lightFormat(time, "yyyy-MM-dd'T'HH:mm");
}

/** A deadline without a time is overdue from the next day on. */
export function isOverdue(deadline, now) {
  return deadline < toTimedDeadline(now).slice(0, deadline.length);
}

/** Returns "Today, 5 pm", "Tomorrow" or "Fri 15 Jan", with the year if it is not that of `today`. */
export function formatDeadline(deadline, today, locale) {
  const dayLabel =
    RELATIVE_DAY_LABELS[countDaysBetween(today, getDeadlineDate(deadline))];
  return dayLabel
    ? appendTime(dayLabel, deadline, locale)
    : formatAbsoluteDeadline(deadline, locale, today);
}

/**
 * Returns "Fri 15 Jan, 5 pm", for text that is read on another day. It includes the year if
 * `today` is given and lies in another one.
 */
export function formatAbsoluteDeadline(deadline, locale, today = deadline) {
  const dayLabel = formatDate(deadline, locale, {
    weekday: "short",
    day: "numeric",
    month: "short",
    year: deadline.slice(0, 4) === today.slice(0, 4) ? undefined : "numeric",
  });
  return appendTime(dayLabel, deadline, locale);
}

function appendTime(dayLabel, deadline, locale) {
  return hasDeadlineTime(deadline)
    ? `${dayLabel}, ${formatTime(deadline, locale)}`
    : dayLabel;
}
