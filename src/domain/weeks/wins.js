import { getTaskTags } from "../tags";
import { formatCount } from "../text";
import { ZONES, ZONE_LABELS } from "../zones";
import { formatWeekDates } from "./log";
import { getSnapshotTagsById } from "./snapshot";

function formatWinLine(task, tagsById) {
  const tagNames = getTaskTags(task, tagsById).map((tag) => tag.name);
  return tagNames.length > 0
    ? `✓ ${task.title} (${tagNames.join(", ")})`
    : `✓ ${task.title}`;
}

/** Returns `{ title, text }` for the done tasks of `week.snapshot`, or null if there are none. */
export function formatWins(week, calendar) {
  const doneTasks = week.snapshot.tasks
    .filter((task) => task.isDone)
    .sort((a, b) => a.doneAt - b.doneAt || a.createdAt - b.createdAt);
  if (doneTasks.length === 0) return null;

  const tagsById = getSnapshotTagsById(week.snapshot);
  const sections = ZONES.flatMap((zone) => {
    const lines = doneTasks
      .filter((task) => task.zone === zone)
      .map((task) => formatWinLine(task, tagsById));
    return lines.length > 0
      ? [[ZONE_LABELS[zone].name, ...lines].join("\n")]
      : [];
  });
  const title = `My wins: ${formatWeekDates(week, calendar)}`;
  const heading = `${title}\n${formatCount(doneTasks.length, "thing")} done`;
  return { title, text: [heading, ...sections].join("\n\n") };
}
