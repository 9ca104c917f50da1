import Fuse from "fuse.js/basic";

import { createQuestion } from "../review/questions";
import { Similarity } from "./compareFingerprints";
import {
  mergeSourceFingerprints,
  getSourceWordings,
} from "./sourceFingerprint";
import { FingerprintIndex } from "./FingerprintIndex";
import {
  createTaskClaims,
  isInOtherProject,
  pairSameTitles,
} from "./matchTasks";
import { canBeSameTask, mergeDraft } from "./mergeDrafts";
import { getTaskOutcome, getTaskState, needsConfirmation } from "./taskOutcome";

const OPTIONS = ["Yes, same task", "No, add it"];
const SAME_TASK_INDEX = 0;
const STATE_DESCRIPTIONS = {
  captured: " in this list",
  open: " on your board",
  done: ", which you finished this week",
  archived: ", which you finished in an earlier week",
  binned: ", which is in the Bin",
};
const FUSE_OPTIONS = {
  keys: ["fingerprint"],
  threshold: 1,
  ignoreLocation: true,
};

/** Handwriting makes "Tom" and "Tim" easy to confuse; typed, they are two people. */
function createIndex({ kind }) {
  return new FingerprintIndex(kind === "photo" ? 3 : 4);
}

/** Paper is not updated when the app is, so a photo also matches archived and binned tasks. */
function indexTasks(context) {
  const index = createIndex(context);
  for (const task of context.tasks) {
    if (
      context.kind !== "photo" &&
      (task.deletedAt || (task.isArchived && !task.deadline))
    )
      continue;
    index.add(task.fingerprint, task);
    for (const wording of getSourceWordings(task)) {
      if (wording !== task.fingerprint) index.add(wording, task);
    }
  }
  return index;
}

/** Merges repeated lines. Returns a Map from each remaining draft to its similar earlier drafts. */
function mergeRepeatedLines(drafts, context) {
  const index = createIndex(context);
  const similarLinesByDraft = new Map();
  for (const draft of drafts) {
    const matches = index
      .findMatches(draft.fingerprint)
      .filter(({ value }) => canBeSameTask(draft, value, context));
    const sameLine = matches.find(
      ({ similarity }) => similarity === Similarity.SAME,
    );
    if (sameLine) {
      mergeDraft(sameLine.value, draft);
    } else {
      index.add(draft.fingerprint, draft);
      similarLinesByDraft.set(draft, matches);
    }
  }
  return similarLinesByDraft;
}

/** Text matches an archived task only by title and deadline, as when a syllabus is pasted again. */
function isNewUseOfTitle(draft, { value: task, similarity }, { kind }) {
  if (kind === "photo" || !task.isArchived) return false;
  return similarity !== Similarity.SAME || draft.deadline !== task.deadline;
}

function findTaskMatches(drafts, tagIndex, context) {
  const index = indexTasks(context);
  const findMatches = (draft) =>
    index
      .findMatches(draft.fingerprint)
      .filter(
        (match) =>
          !isInOtherProject(draft, match, tagIndex) &&
          !isNewUseOfTitle(draft, match, context),
      );
  return new Map(drafts.map((draft) => [draft, findMatches(draft)]));
}

function findClosestValue(draft, matches) {
  const [bestResult] =
    matches.length > 1
      ? new Fuse(matches, FUSE_OPTIONS).search(draft.fingerprint)
      : [];
  return (bestResult?.item ?? matches[0])?.value;
}

function applyTaskMatch(draft, match, context) {
  const { action, changes } = getTaskOutcome(draft, match, context);
  draft.action = action;
  draft.matchedTask = match.task;
  draft.matchedTaskChanges = Object.keys(changes).length > 0 ? changes : null;
}

/** Makes the matched task store the wording of `draft`, so that its next capture matches exactly. */
function storeWording(draft, claims) {
  const task = draft.matchedTask;
  const sourceFingerprint = mergeSourceFingerprints([
    task,
    ...claims.getDrafts(task),
  ]);
  draft.matchedTaskChanges = { ...draft.matchedTaskChanges, sourceFingerprint };
}

/**
 * Sets `action`, `matchedTask` and `matchedTaskChanges` on each draft that duplicates a task or an
 * earlier line. Returns the duplicate Questions.
 */
export function resolveDuplicates(drafts, tagIndex, context) {
  const questions = [];
  const confirmSameTask = (draft, other, state) => {
    const prompt = `Is “${draft.title}” the same as “${other.title}”${STATE_DESCRIPTIONS[state]}?`;
    const question = createQuestion(
      {
        type: "duplicate",
        itemId: draft.id,
        key: other.id,
        prompt,
        options: OPTIONS,
      },
      context,
    );
    questions.push(question);
    return question.answerIndex === SAME_TASK_INDEX;
  };

  const similarLinesByDraft = mergeRepeatedLines(drafts, context);
  const matchesByDraft = findTaskMatches(
    [...similarLinesByDraft.keys()],
    tagIndex,
    context,
  );
  const claims = createTaskClaims(context);
  const pairsByDraft = pairSameTitles(matchesByDraft, claims, context);
  const rewordedDrafts = [];

  for (const [draft, matches] of matchesByDraft) {
    const pair = pairsByDraft.get(draft);
    if (pair) {
      const isSame =
        !needsConfirmation(draft, pair.task, context) ||
        confirmSameTask(draft, pair.task, getTaskState(pair.task));
      if (isSame) applyTaskMatch(draft, pair, context);
      continue;
    }

    const task = findClosestValue(
      draft,
      matches.filter(({ value }) => claims.isAvailable(value, draft)),
    );
    if (task) {
      if (confirmSameTask(draft, task, getTaskState(task))) {
        claims.add(task, draft);
        applyTaskMatch(draft, { task, hasFinishedMatch: false }, context);
        rewordedDrafts.push(draft);
      }
      continue;
    }

    const addedLines = similarLinesByDraft
      .get(draft)
      .filter(
        ({ value }) =>
          value.action === draft.action && canBeSameTask(draft, value, context),
      );
    const line = findClosestValue(draft, addedLines);
    if (line && confirmSameTask(draft, line, "captured")) {
      mergeDraft(line, draft);
      line.sourceFingerprint = mergeSourceFingerprints([line, draft]);
    }
  }
  for (const draft of rewordedDrafts) storeWording(draft, claims);
  return questions;
}
