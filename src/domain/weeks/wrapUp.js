import { selectBoardTasks } from "../board";
import { formatDate, formatDateRange } from "../dateFormats";
import { countDaysBetween } from "../dates";
import { isDeferredPastOpenWeek } from "../deferral";
import { compareTasks, countDoneItems, isFlagged } from "../tasks";
import { formatCount } from "../text";
import { getNextWeek, getWeekRecency } from "./openWeek";

// A Wrap-Up in a week's last three days is on time, so that Friday ends a working week.
const MIN_EARLY_DAY_COUNT = 3;

/** Returns those of the unarchived `tasks` that a Wrap-Up archives or rolls over. */
export function selectWrapUpTasks(tasks, calendar) {
  return selectBoardTasks(tasks, calendar).filter(
    (task) => !isDeferredPastOpenWeek(task, calendar),
  );
}

function describeOutcome(doneCount, openCount, recency) {
  const explanation = "Here’s what happens when you confirm.";
  if (doneCount > 0)
    return {
      title: `You finished ${formatCount(doneCount, "thing")}`,
      message: explanation,
    };
  if (recency === "future")
    return { title: "Wrap up again?", message: explanation };
  if (openCount > 0)
    return {
      title: "Some weeks are like that",
      message: `Nothing is lost. ${explanation}`,
    };
  return {
    title: "A quiet week",
    message: "Nothing to save and nothing to carry. You can still start fresh.",
  };
}

function describeTiming({ openWeek, today, locale }, recency) {
  if (recency === "future") {
    const startDay = formatDate(openWeek.startDate, locale, {
      weekday: "long",
      day: "numeric",
      month: "long",
    });
    return `This week hasn’t begun. It starts on ${startDay}, but you can still wrap it up.`;
  }
  if (recency === "older")
    return "One wrap-up brings you up to date, and counts as a single rollover.";

  const remainingDayCount = countDaysBetween(today, openWeek.endDate);
  return remainingDayCount >= MIN_EARLY_DAY_COUNT
    ? `You’re ${remainingDayCount} days early. Anything you finish after this counts for next week.`
    : null;
}

function describeFlaggedTasks([firstTask, ...otherTasks]) {
  if (!firstTask) return "Nothing keeps slipping";
  return otherTasks.length === 0 ? firstTask.title : "They keep rolling over";
}

function describeRollover(openCount, nextWeekDates) {
  if (openCount === 0) return `Nothing to carry into ${nextWeekDates}`;
  return `${openCount === 1 ? "It moves" : "They move"} to ${nextWeekDates}`;
}

/**
 * Describes what a Wrap-Up would do to the unarchived `tasks`. Each of the three `groups` is
 * `{ key, label, description, tasks }`; the flagged tasks are also among the open ones.
 */
export function previewWrapUp(tasks, calendar) {
  const { openWeek, today, locale } = calendar;
  const sortedTasks = selectWrapUpTasks(tasks, calendar).sort(
    (a, b) => a.zone - b.zone || compareTasks(a, b),
  );
  const doneTasks = sortedTasks.filter((task) => task.isDone);
  const openTasks = sortedTasks
    .filter((task) => !task.isDone)
    .map((task) => ({ ...task, rolloverCount: task.rolloverCount + 1 }));
  const flaggedTasks = openTasks.filter(isFlagged);
  const recency = getWeekRecency(openWeek, today);
  const nextWeek = getNextWeek(calendar);

  return {
    dates: formatDateRange(openWeek, locale),
    ...describeOutcome(doneTasks.length, openTasks.length, recency),
    timingNote: describeTiming(calendar, recency),
    confirmLabel: `Confirm and start ${nextWeek.startDate > today ? "next" : "this"} week`,
    groups: [
      {
        key: "done",
        label: "Done, saved to your Log",
        description: "Kept for good, with steps and notes",
        tasks: doneTasks,
      },
      {
        key: "open",
        label: "Open, rolling forward",
        description: describeRollover(
          openTasks.length,
          formatDateRange(nextWeek, locale),
        ),
        tasks: openTasks,
      },
      {
        key: "flagged",
        label: "Flagged for a rethink",
        description: describeFlaggedTasks(flaggedTasks),
        tasks: flaggedTasks,
      },
    ],
  };
}

/** Returns `{ title, message }` for a week that has just closed with `tasks`. */
export function describeFinishedWrapUp(tasks) {
  const doneCount = countDoneItems(tasks);
  const openCount = tasks.length - doneCount;
  const rolloverMessage =
    openCount > 0
      ? `${formatCount(openCount, "task")} came with you to the new week.`
      : "There was nothing to carry over.";
  if (doneCount === 0)
    return { title: "A fresh start", message: rolloverMessage };
  return {
    title: "That’s a wrap",
    message: `${formatCount(doneCount, "win is", "wins are")} safe in your Log. ${rolloverMessage}`,
  };
}
