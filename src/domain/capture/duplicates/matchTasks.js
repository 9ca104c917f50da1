import { normalizeName } from "../../text";
import { Similarity } from "./compareFingerprints";
import { hasSourceOf, hasSourceProject } from "./sourceFingerprint";
import { canBeSameTask } from "./mergeDrafts";
import { getTaskState, hasSameSourcePhrase } from "./taskOutcome";

const OPEN_FIRST = ["open", "done", "archived", "binned"];
const DONE_FIRST = ["done", "open", "archived", "binned"];

/**
 * Returns whether a draft and its matched task both have projects and share none. For the same
 * title only the header counts, because a provider's tag guesses vary between scans.
 */
export function isInOtherProject(draft, { value: task, similarity }, tagIndex) {
  const getProjectNames = ({ tagNames }) =>
    tagNames.filter(tagIndex.isProject).map(normalizeName);
  if (!draft.projectName && similarity === Similarity.SAME) return false;
  if (draft.projectName && hasSourceProject(task, draft.projectName))
    return false;
  const draftNames = draft.projectName
    ? [draft.projectName]
    : getProjectNames(draft);
  const taskNames = getProjectNames(task);
  return (
    draftNames.length > 0 &&
    taskNames.length > 0 &&
    !draftNames.some((name) => taskNames.includes(name))
  );
}

function getScheduleCost(draft, task, context) {
  if (!draft.deadline) return 2;
  if (hasSameSourcePhrase(draft, task, context)) return 0;
  return draft.deadline === task.deadline ? 1 : 3;
}

/** Returns costs that are compared in order; the lowest marks the likeliest pair. */
function getPairCosts(draft, task, context) {
  const isPhoto = context.kind === "photo";
  const stateCost = (isPhoto && draft.isDone ? DONE_FIRST : OPEN_FIRST).indexOf(
    getTaskState(task),
  );
  const scheduleCost = getScheduleCost(draft, task, context);
  const projectCost = task.tagNames.some(
    (name) => normalizeName(name) === draft.projectName,
  )
    ? 0
    : 1;
  const wordingCost = hasSourceOf(task, draft) ? 0 : 1;
  return [
    ...(isPhoto ? [scheduleCost, stateCost] : [stateCost, scheduleCost]),
    projectCost,
    wordingCost,
  ];
}

function compareCosts(a, b) {
  return (
    a.costs
      .map((cost, index) => cost - b.costs[index])
      .find((difference) => difference !== 0) ?? 0
  );
}

/** Records which lines matched each task, so that "gym Mon" and "gym Wed" never share one. */
export function createTaskClaims(context) {
  const draftsByTask = new Map();
  const getDrafts = (task) => draftsByTask.get(task) ?? [];
  return {
    getDrafts,
    isAvailable: (task, draft) =>
      getDrafts(task).every((other) => canBeSameTask(draft, other, context)),
    add: (task, draft) => draftsByTask.set(task, [...getDrafts(task), draft]),
  };
}

/**
 * Pairs drafts with tasks of the same title, likeliest pairs first.
 * Returns a Map from draft to `{ task, hasFinishedMatch }`.
 */
export function pairSameTitles(matchesByDraft, claims, context) {
  const pairs = [...matchesByDraft].flatMap(([draft, matches]) => {
    const tasks = matches
      .filter(({ similarity }) => similarity === Similarity.SAME)
      .map(({ value }) => value);
    const hasFinishedMatch = tasks.some((task) => task.isDone);
    return tasks.map((task) => ({
      draft,
      task,
      hasFinishedMatch,
      costs: getPairCosts(draft, task, context),
    }));
  });
  const pairsByDraft = new Map();
  for (const { draft, task, hasFinishedMatch } of pairs.sort(compareCosts)) {
    if (pairsByDraft.has(draft) || !claims.isAvailable(task, draft)) continue;
    pairsByDraft.set(draft, { task, hasFinishedMatch });
    claims.add(task, draft);
  }
  return pairsByDraft;
}
