import { getDeadlineDate } from "../../deadlines";
import {
  findSchedule,
  parseStandaloneSchedule,
} from "../schedule/findSchedule";
import { joinParts, splitWords } from "../strings";
import { COMMENT_OPENERS } from "../words/prose";
import { classifyHeading } from "./classifyHeading";
import {
  createPhrasePattern,
  isFiller,
  removeFillers,
  removeHesitations,
} from "./fillers";
import { isNounPhrase } from "./readHeading";
import { readAttributes, readMarks, removeBullet } from "./readMarks";
import { splitClauses } from "./splitClauses";
import { splitSentences } from "./splitSentences";

const INLINE_HEADING = /^([^:]{1,40}): (.+)$/;
const COMMENT = new RegExp(
  `^(?:(?:and|but|oh|ugh),? )?${createPhrasePattern(COMMENT_OPENERS)}(?:[ .,!]|$)`,
  "i",
);

/**
 * Returns `entry` with the fields that a heading, a table row or a comment gives it.
 * The entry's own header and schedule take precedence.
 */
export function inheritFields(entry, fields) {
  return {
    ...entry,
    isDone: entry.isDone || Boolean(fields.isDone),
    isUrgent: entry.isUrgent || Boolean(fields.isUrgent),
    header: entry.header ?? fields.header ?? null,
    tagNames:
      entry.header && fields.header
        ? [...entry.tagNames, fields.header]
        : entry.tagNames,
    scheduleText: entry.scheduleText ?? fields.scheduleText ?? null,
    note: joinParts([entry.note, fields.note], "\n"),
  };
}

/** Returns `{ title, isDone, isUrgent, tagNames, header, scheduleText, steps, note }`. */
export function createEntry(clause) {
  const { text: unmarkedText, isDone, isUrgent } = readMarks(clause);
  const { text, tagNames } = readAttributes(unmarkedText);
  return {
    title: removeFillers(text) || clause,
    isDone,
    isUrgent,
    tagNames,
    header: null,
    scheduleText: null,
    steps: [],
    note: null,
  };
}

/** Returns the fields that `sentence` adds to an adjacent task, or null if it is a task itself. */
function readComment(sentence, context) {
  const { text, isDone, isUrgent } = readMarks(sentence);
  const content = removeFillers(text);
  if ((text !== sentence && splitWords(text).length === 0) || isFiller(text))
    return { isDone, isUrgent };
  if (parseStandaloneSchedule(content, context))
    return { isUrgent, scheduleText: content };
  if (!COMMENT.test(sentence) || sentence.startsWith("IT ")) return null;
  return {
    isUrgent,
    note: sentence,
    scheduleText: findSchedule(content, context)?.deadlineText,
  };
}

/** In one sentence, a time without a date is on the day that an earlier clause names. */
function inheritDates(entries, context) {
  if (entries.length === 1) return entries;
  let date = null;
  return entries.map((entry) => {
    const schedule = findSchedule(entry.title, context);
    if (schedule?.hasDate) date = getDeadlineDate(schedule.deadline);
    return schedule?.hasTime && !schedule.hasDate
      ? { ...entry, scheduleText: date }
      : entry;
  });
}

function splitEntries(text, isListItem, context) {
  const entries = [];
  let leadingComments = [];
  const sentences = splitSentences(removeHesitations(text), isListItem);
  for (const [index, sentence] of sentences.entries()) {
    const comment =
      sentences.length > 1 ? readComment(sentence, context) : null;
    if (!comment) {
      const content = (index > 0 && removeBullet(sentence)) || sentence;
      const clauses = isListItem ? [content] : splitClauses(content, context);
      const [first, ...others] = inheritDates(
        clauses.map(createEntry),
        context,
      );
      entries.push(leadingComments.reduce(inheritFields, first), ...others);
      leadingComments = [];
    } else if (entries.length > 0) {
      entries.push(inheritFields(entries.pop(), comment));
    } else {
      leadingComments.push(comment);
    }
  }
  return entries.length > 0 ? entries : [createEntry(text)];
}

/** Reads "Work: email Sam, fix the build". Returns null if the prefix is part of the title. */
function splitUnderInlineHeading(text, isListItem, context) {
  const [, name, body] = INLINE_HEADING.exec(text) ?? [];
  if (!name) return null;
  const heading = classifyHeading(name, context);
  const isProject = heading.kind === "project";
  if (
    heading.kind === "status" ||
    readMarks(name).isDone ||
    (isProject && !isNounPhrase(name))
  )
    return null;
  const entries = splitEntries(body, isListItem, context);
  if ((isProject || heading.isOnlyDay) && entries.length === 1) return null;
  return entries.map((entry) => inheritFields(entry, heading));
}

/** Returns the entries on a line that is not a heading. There is always at least one. */
export function readEntries(line, context) {
  if (line.row) return [inheritFields(createEntry(line.text), line.row)];
  const startsWithDoneMark =
    /^(?:[[(~✓✔✅☑☒]|x |done\b)/i.test(line.text) &&
    readMarks(line.text).isDone;
  const isCheckedItem =
    startsWithDoneMark && (line.hasBullet || line.text.endsWith("~"));
  const isListItem = line.hasBullet || startsWithDoneMark;
  const entries = isCheckedItem
    ? [createEntry(line.text)]
    : (splitUnderInlineHeading(line.text, isListItem, context) ??
      splitEntries(line.text, isListItem, context));
  return entries.map((entry) => inheritFields(entry, { note: line.note }));
}
