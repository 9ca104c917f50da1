import { isValid } from "date-fns/isValid";
import { parseISO } from "date-fns/parseISO";
import * as v from "valibot";
import {
  MAX_DELEGATE_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_STEP_LENGTH,
  MAX_STEP_MINUTES,
  MAX_TAG_NAME_LENGTH,
  MAX_TITLE_LENGTH,
} from "../limits";
import { createTaskTag } from "../records";
import { removeUnstorableCharacters } from "../text";
import { ZONES } from "../zones";

// These schemas accept no record that the server refuses. A test compares them with its OpenAPI file.

const MAX_DERIVED_TEXT_LENGTH = 400_000;

// Tighter than the server's bounds, so that values computed from restored ones stay within those.
const MAX_INSTANT = Date.UTC(9000, 0);
const MAX_WEEK_DATE = "9000-01-01";
const MAX_COUNT = 2 ** 30;

const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;

export function createIntegerSchema(min, max) {
  return v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));
}

/** `maxLength` counts code points, as the server does. */
export function createTextSchema(minLength, maxLength) {
  return v.pipe(
    v.string(),
    v.minLength(minLength),
    v.maxCodePoints(maxLength),
    v.check((text) => text === removeUnstorableCharacters(text)),
  );
}

function createPatternSchema(pattern) {
  return v.pipe(v.string(), v.regex(pattern));
}

function isCalendarDate(value) {
  return !value.startsWith("0000") && isValid(parseISO(value));
}

export const id = createPatternSchema(UUID_PATTERN);
// 0 would be unset to the JavaScript code but set to SQL.
export const instant = createIntegerSchema(1, MAX_INSTANT);

const date = v.pipe(v.string(), v.isoDate(), v.check(isCalendarDate));
const dateTime = v.pipe(
  v.string(),
  v.isoDateTime(),
  v.includes("T"),
  v.check(isCalendarDate),
);
const weekDate = v.pipe(date, v.ltValue(MAX_WEEK_DATE));
const derivedText = createTextSchema(0, MAX_DERIVED_TEXT_LENGTH);
const recurrenceRule = createPatternSchema(
  /^(daily|weekdays|weekly:[0-6]|monthly:([1-9]|[12]\d|3[01]))$/,
);

const metadata = {
  id,
  updatedAt: instant,
  deletedAt: v.nullable(instant),
  purgedAt: v.null(),
};

const taskContent = {
  title: createTextSchema(1, MAX_TITLE_LENGTH),
  zone: v.picklist(ZONES),
  isDone: v.boolean(),
  doneAt: v.nullable(instant),
  isWin: v.boolean(),
  deadline: v.nullable(v.union([date, dateTime])),
  note: v.nullable(createTextSchema(0, MAX_NOTE_LENGTH)),
  delegatedTo: v.nullable(createTextSchema(0, MAX_DELEGATE_LENGTH)),
  unsorted: v.boolean(),
  recurrenceRule: v.nullable(recurrenceRule),
  createdAt: instant,
};

const stepContent = {
  text: createTextSchema(1, MAX_STEP_LENGTH),
  minutes: v.nullable(createIntegerSchema(0, MAX_STEP_MINUTES)),
  isDone: v.boolean(),
};

const tagContent = {
  name: createTextSchema(1, MAX_TAG_NAME_LENGTH),
  color: createPatternSchema(/^#[0-9a-f]{6}$/i),
  kind: v.picklist(["project", "role", "deliverable"]),
};

const snapshot = v.object({
  version: v.literal(1),
  tasks: v.array(
    v.object({
      id,
      ...taskContent,
      rolloverCount: createIntegerSchema(0, MAX_COUNT),
      tagIds: v.array(id),
      steps: v.array(v.object({ id, ...stepContent })),
    }),
  ),
  tags: v.array(v.object({ id, ...tagContent })),
});

export const RECORD_SCHEMAS = {
  week: v.object({
    ...metadata,
    sequenceNumber: createIntegerSchema(1, MAX_COUNT),
    startDate: weekDate,
    endDate: weekDate,
    nextStartDate: weekDate,
    closedAt: instant,
    snapshot,
  }),
  task: v.object({
    ...metadata,
    ...taskContent,
    deferredUntil: v.nullable(date),
    sourceCaptureId: v.nullable(id),
    sourceFingerprint: v.nullable(derivedText),
    sourceIsUrgent: v.boolean(),
    sourceDeadlineText: v.nullable(derivedText),
  }),
  step: v.object({
    ...metadata,
    ...stepContent,
    taskId: id,
    order: createIntegerSchema(-MAX_COUNT, MAX_COUNT),
    origin: v.picklist(["user", "ai"]),
  }),
  tag: v.object({
    ...metadata,
    ...tagContent,
    aliases: v.array(derivedText),
    retiredAt: v.nullable(instant),
  }),
  taskTag: v.pipe(
    v.object({ ...metadata, id: v.string(), taskId: id, tagId: id }),
    v.forward(
      v.check(
        (record) => record.id === createTaskTag(record.taskId, record.tagId).id,
      ),
      ["id"],
    ),
  ),
  usage: v.object({
    ...metadata,
    feature: v.picklist(["scan", "aiPlan"]),
    usedAt: instant,
  }),
};
