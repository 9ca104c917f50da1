import { getDeadlineDate } from "../../deadlines";
import { MAX_TITLE_LENGTH } from "../../limits";
import {
  collapseWhitespace,
  normalizeName,
  removeInvisibleCharacters,
} from "../../text";
import { createFingerprint } from "../duplicates/fingerprint";
import { createSourceFingerprint } from "../duplicates/sourceFingerprint";
import { parseStepLine } from "../outline/stepLines";
import { findSchedule, resolveSchedule } from "../schedule/findSchedule";
import { capitalizeText, joinParts, splitAtLength } from "../strings";

/** Returns `title` without its deadline and repeat phrases, if `schedule` stores what they say. */
function removeSchedulePhrases(title, schedule, context) {
  const written = schedule && findSchedule(title, context);
  if (!written?.remainingText) return title;
  const isStored =
    (!written.hasDate ||
      Boolean(schedule.recurrenceRule) ||
      getDeadlineDate(written.deadline) ===
        getDeadlineDate(schedule.deadline)) &&
    (!written.hasTime || schedule.hasTime) &&
    (!written.recurrenceRule || Boolean(schedule.recurrenceRule));
  return isStored ? written.remainingText : title;
}

/** Returns `[title, overflow]`. A phrase that the provider removed returns if it did not resolve. */
function createTitle(writtenTitle, item, schedule, context) {
  const title = removeSchedulePhrases(
    collapseWhitespace(writtenTitle),
    schedule,
    context,
  );
  const unresolvedPhrases = [
    !schedule?.recurrenceRule && item.recurrenceText,
    !schedule && item.deadlineText,
  ]
    .filter(
      (phrase) =>
        phrase && !normalizeName(title).includes(normalizeName(phrase)),
    )
    .map((phrase) => `(${collapseWhitespace(phrase)})`);
  return splitAtLength(
    capitalizeText([title, ...new Set(unresolvedPhrases)].join(" ")),
    MAX_TITLE_LENGTH,
  );
}

/** Returns the working form of a review item, with its title, schedule and tags resolved. */
export function createDraft(item, tagIndex, context) {
  const scheduleText = joinParts(
    [item.recurrenceText, item.deadlineText],
    "; ",
  );
  const schedule = scheduleText
    ? resolveSchedule(collapseWhitespace(scheduleText), context)
    : null;
  const [title, titleOverflow] = createTitle(
    item.title,
    item,
    schedule,
    context,
  );
  const [sourceTitle] =
    item.sourceTitle === item.title
      ? [title]
      : createTitle(item.sourceTitle, item, schedule, context);

  const writtenNames = new Set(
    [item.header ?? "", ...item.tagNames]
      .map(collapseWhitespace)
      .filter(Boolean),
  );
  const writtenTags = [...writtenNames].map((name) => ({
    name,
    ...tagIndex.resolveName(name),
  }));
  const tagNames = [
    ...writtenTags.map(({ tagName }) => tagName),
    ...tagIndex.findMentions(title),
  ];
  const headerTagName = item.header && writtenTags[0]?.tagName;
  const projectName =
    headerTagName && tagIndex.isProject(headerTagName)
      ? normalizeName(headerTagName)
      : null;
  const unstoredNames = writtenTags
    .filter(({ isLossless }) => !isLossless)
    .map(({ name }) => name);

  return {
    id: item.id,
    action: item.isDone ? "addWin" : "add",
    title,
    fingerprint: createFingerprint(title),
    sourceFingerprint: createSourceFingerprint(
      createFingerprint(sourceTitle),
      context.kind === "photo" ? projectName : null,
    ),
    zone: item.zone,
    reason: item.reason,
    isUrgent: item.isUrgent,
    isDone: item.isDone,
    deadline: schedule?.deadline ?? null,
    alternativeDeadline: schedule?.alternativeDeadline ?? null,
    recurrenceRule: schedule?.recurrenceRule ?? null,
    sourceDeadlineText: schedule?.phrase ?? null,
    projectName,
    tagNames: [...new Set(tagNames.filter(Boolean))],
    steps: item.steps
      .map((line) => parseStepLine(collapseWhitespace(line)))
      .filter((step) => step.text),
    note: joinParts(
      [titleOverflow, item.note && removeInvisibleCharacters(item.note)],
      "\n",
    ),
    // Apart from `note`, because a retired or shortened tag name is not new text for a matched task.
    headerNote: joinParts(unstoredNames, "\n"),
    matchedTask: null,
    matchedTaskChanges: null,
  };
}
