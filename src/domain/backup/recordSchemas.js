import * as z from "zod";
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

export const id = z.guid();
// 0 would be unset to the JavaScript code but set to SQL.
export const instant = z.int().min(1).max(MAX_INSTANT);
export const storableText = z
  .string()
  .refine((text) => text === removeUnstorableCharacters(text));

const hasPositiveYear = (value) => !value.startsWith("0000");
const date = z.iso.date().refine(hasPositiveYear);
const dateTime = z
  .templateLiteral([z.iso.date(), "T", z.iso.time({ precision: -1 })])
  .refine(hasPositiveYear);
const weekDate = date.refine((value) => value < MAX_WEEK_DATE);
const derivedText = storableText.max(MAX_DERIVED_TEXT_LENGTH);
const recurrenceRule = z
  .string()
  .regex(/^(daily|weekdays|weekly:[0-6]|monthly:([1-9]|[12]\d|3[01]))$/);

const metadata = {
  id,
  updatedAt: instant,
  deletedAt: instant.nullable(),
  purgedAt: z.null(),
};

const taskContent = {
  title: storableText.min(1).max(MAX_TITLE_LENGTH),
  zone: z.literal(ZONES),
  isDone: z.boolean(),
  doneAt: instant.nullable(),
  isWin: z.boolean(),
  deadline: z.union([date, dateTime]).nullable(),
  note: storableText.max(MAX_NOTE_LENGTH).nullable(),
  delegatedTo: storableText.max(MAX_DELEGATE_LENGTH).nullable(),
  unsorted: z.boolean(),
  recurrenceRule: recurrenceRule.nullable(),
  createdAt: instant,
};

const stepContent = {
  text: storableText.min(1).max(MAX_STEP_LENGTH),
  minutes: z.int().min(0).max(MAX_STEP_MINUTES).nullable(),
  isDone: z.boolean(),
};

const tagContent = {
  name: storableText.min(1).max(MAX_TAG_NAME_LENGTH),
  color: z.string().regex(/^#[0-9a-f]{6}$/i),
  kind: z.enum(["project", "role", "deliverable"]),
};

const snapshot = z.object({
  version: z.literal(1),
  tasks: z.array(
    z.object({
      id,
      ...taskContent,
      rolloverCount: z.int().min(0).max(MAX_COUNT),
      tagIds: z.array(id),
      steps: z.array(z.object({ id, ...stepContent })),
    }),
  ),
  tags: z.array(z.object({ id, ...tagContent })),
});

export const RECORD_SCHEMAS = {
  week: z.object({
    ...metadata,
    sequenceNumber: z.int().min(1).max(MAX_COUNT),
    startDate: weekDate,
    endDate: weekDate,
    nextStartDate: weekDate,
    closedAt: instant,
    snapshot,
  }),
  task: z.object({
    ...metadata,
    ...taskContent,
    deferredUntil: date.nullable(),
    sourceCaptureId: id.nullable(),
    sourceFingerprint: derivedText.nullable(),
    sourceIsUrgent: z.boolean(),
    sourceDeadlineText: derivedText.nullable(),
  }),
  step: z.object({
    ...metadata,
    ...stepContent,
    taskId: id,
    order: z.int().min(-MAX_COUNT).max(MAX_COUNT),
    origin: z.enum(["user", "ai"]),
  }),
  tag: z.object({
    ...metadata,
    ...tagContent,
    aliases: z.array(derivedText),
    retiredAt: instant.nullable(),
  }),
  taskTag: z
    .object({ ...metadata, id: z.string(), taskId: id, tagId: id })
    .refine(
      (record) => record.id === createTaskTag(record.taskId, record.tagId).id,
      { path: ["id"] },
    ),
  usage: z.object({
    ...metadata,
    feature: z.enum(["scan", "aiPlan"]),
    usedAt: instant,
  }),
};
