import { getCoverage } from "./coverage";
import { formatDate } from "./dateFormats";
import { formatAbsoluteDeadline, isOverdue } from "./deadlines";
import { isDeferred } from "./deferral";
import { compareTasks, countDoneItems } from "./tasks";
import { formatCount } from "./text";

const Section = {
  DONE: "Done",
  IN_PROGRESS: "In progress",
  OPEN: "Open",
  LATER: "Planned for later",
};

function getSection(task, calendar) {
  if (task.isDone) return Section.DONE;
  if (isDeferred(task, calendar)) return Section.LATER;
  return countDoneItems(task.steps) > 0 ? Section.IN_PROGRESS : Section.OPEN;
}

function describeSteps(task) {
  const doneCount = countDoneItems(task.steps);
  if (task.isDone || doneCount === 0) return null;
  return `${doneCount} of ${formatCount(task.steps.length, "step")} done`;
}

function describeDeadline({ isDone, deadline }, { locale, today }, now) {
  if (isDone || !deadline) return null;
  const date = formatAbsoluteDeadline(deadline, locale, today);
  return isOverdue(deadline, now) ? `overdue, was due ${date}` : `due ${date}`;
}

function describeDelegate({ isDone, delegatedTo }) {
  return delegatedTo && `${isDone ? "by" : "with"} ${delegatedTo}`;
}

function formatTaskLine(task, calendar, now) {
  const line = `${task.isDone ? "✓" : "•"} ${task.title}`;
  const details = [
    describeDelegate(task),
    describeSteps(task),
    describeDeadline(task, calendar, now),
  ].filter(Boolean);
  return details.length > 0 ? `${line} — ${details.join(" · ")}` : line;
}

/**
 * Returns `{ title, text }` for the unarchived `tasks` of `tag`. The text is read by other people on
 * other days, so it has no markup, no relative date and no note. Its totals are those of the Board.
 */
export function buildStatusReport(tag, tasks, calendar, now) {
  const reportedTasks = tasks
    .filter((task) => !task.deletedAt && task.tagIds.includes(tag.id))
    .sort(compareTasks);
  const { doneCount, totalCount, percent } = getCoverage(
    reportedTasks.filter((task) => !isDeferred(task, calendar)),
  );
  const date = formatDate(calendar.today, calendar.locale, {
    day: "numeric",
    month: "long",
    year: "numeric",
  });
  const title = `${tag.name}: status on ${date}`;
  const summary = `${doneCount} of ${totalCount} done (${percent}%)`;

  const sections = Object.values(Section).flatMap((section) => {
    const lines = reportedTasks
      .filter((task) => getSection(task, calendar) === section)
      .map((task) => formatTaskLine(task, calendar, now));
    return lines.length > 0
      ? ["", `${section} (${lines.length})`, ...lines]
      : [];
  });
  return { title, text: [title, summary, ...sections].join("\n") };
}
