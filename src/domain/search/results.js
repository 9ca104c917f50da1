import { isDeferred } from "../deferral";
import { getTaskTags } from "../tags";
import { compareTasks } from "../tasks";
import { normalizeSearchText } from "../text";
import { createExcerpt } from "./highlight";

const containsWord = (text, word) => normalizeSearchText(text).includes(word);

/** Returns "board", "later", "archive" or "bin". */
function getTaskLocation(task, calendar) {
  if (task.archivedWeekId) return "archive";
  if (task.deletedAt) return "bin";
  return isDeferred(task, calendar) ? "later" : "board";
}

/** Returns the tasks of each location, in display order. Archived tasks keep their given order. */
export function groupTasksByLocation(tasks, calendar) {
  const groups = { board: [], later: [], archive: [], bin: [] };
  for (const task of tasks) groups[getTaskLocation(task, calendar)].push(task);
  for (const group of [groups.board, groups.later, groups.bin])
    group.sort((a, b) => a.isDone - b.isDone || compareTasks(a, b));
  return groups;
}

/**
 * Returns the `{ field, text }` excerpts that hold those `words` that the title lacks.
 * `field` is "tag", "step", "delegate" or "note".
 */
export function findMatchExcerpts(task, words, tagsById) {
  const sources = [
    ...getTaskTags(task, tagsById).map((tag) => ({
      field: "tag",
      text: tag.name,
    })),
    ...task.steps.map((step) => ({ field: "step", text: step.text })),
    { field: "delegate", text: task.delegatedTo ?? "" },
    { field: "note", text: task.note ?? "" },
  ];

  const excerpts = [];
  for (const word of words) {
    const visibleTexts = [task.title, ...excerpts.map(({ text }) => text)];
    if (visibleTexts.some((text) => containsWord(text, word))) continue;
    const source = sources.find(({ text }) => containsWord(text, word));
    if (source)
      excerpts.push({
        field: source.field,
        text: createExcerpt(source.text, word),
      });
  }
  return excerpts;
}
