import fc from "fast-check";
import { createTaskTag } from "../../src/domain/records";
import { TAG_COLORS } from "../../src/domain/tags";
import {
  normalizeName,
  removeUnstorableCharacters,
} from "../../src/domain/text";
import { ZONES } from "../../src/domain/zones";

const createList = (fields, selector = (record) => record.id) =>
  fc
    .uniqueArray(fc.record(fields), { selector, maxLength: 4 })
    .map((records) => records.toSorted((a, b) => (a.id < b.id ? -1 : 1)));

const id = fc.noShrink(fc.noBias(fc.uuid({ version: 4 })));
// Around the default test time, so that no deletion has expired.
const instant = fc.integer({
  min: Date.UTC(2027, 0, 6),
  max: Date.UTC(2027, 0, 16),
});
const date = fc.constantFrom("2026-12-28", "2027-01-04", "2028-02-29");
const text = fc.oneof(
  fc
    .string({ unit: "binary", maxLength: 30 })
    .map(removeUnstorableCharacters)
    .filter(Boolean),
  fc.constantFrom(
    "null",
    "007",
    '{"a":[1]}',
    "a\r\nb",
    "\\u0000",
    "'; --",
    "\ufeffa",
  ),
);

const metadata = {
  id,
  updatedAt: instant,
  deletedAt: fc.oneof(fc.constant(null), instant),
  purgedAt: fc.constant(null),
};
const undeletedMetadata = { ...metadata, deletedAt: fc.constant(null) };

const taskContent = {
  title: text,
  zone: fc.constantFrom(...ZONES),
  isDone: fc.boolean(),
  doneAt: fc.option(instant),
  isWin: fc.boolean(),
  deadline: fc.option(
    fc.oneof(
      date,
      date.map((value) => `${value}T17:30`),
    ),
  ),
  note: fc.option(text),
  delegatedTo: fc.option(text),
  unsorted: fc.boolean(),
  recurrenceRule: fc.constantFrom(
    null,
    "daily",
    "weekdays",
    "weekly:0",
    "monthly:31",
  ),
  createdAt: instant,
};
const stepContent = {
  text,
  minutes: fc.option(fc.nat(1440)),
  isDone: fc.boolean(),
};
const tagContent = {
  name: text,
  color: fc.constantFrom(...TAG_COLORS.map(({ color }) => color)),
  kind: fc.constantFrom("project", "role", "deliverable"),
};

const snapshot = fc.record({
  version: fc.constant(1),
  tasks: createList({
    id,
    ...taskContent,
    rolloverCount: fc.nat(10),
    tagIds: fc.array(id, { maxLength: 2 }),
    steps: createList({ id, ...stepContent }),
  }),
  tags: createList({ id, ...tagContent }),
});

/** Valid records by kind, in id order. A child's parent is missing, as it can be between two pages of a pull. */
export const recordsArbitrary = fc.record({
  week: createList({
    ...undeletedMetadata,
    sequenceNumber: fc.integer({ min: 1, max: 5 }),
    startDate: date,
    endDate: date,
    nextStartDate: date,
    closedAt: instant,
    snapshot,
  }),
  task: createList({
    ...metadata,
    ...taskContent,
    deferredUntil: fc.option(fc.oneof(date, fc.constant("9999-12-31"))),
    sourceCaptureId: fc.option(id),
    sourceFingerprint: fc.option(text),
    sourceIsUrgent: fc.boolean(),
    sourceDeadlineText: fc.option(text),
  }),
  step: createList({
    ...metadata,
    ...stepContent,
    taskId: id,
    order: fc.integer({ min: -100, max: 100 }),
    origin: fc.constantFrom("user", "ai"),
  }),
  tag: createList(
    {
      ...undeletedMetadata,
      ...tagContent,
      aliases: fc.array(text, { maxLength: 2 }),
      retiredAt: fc.option(instant),
    },
    (tag) => normalizeName(tag.name),
  ),
  taskTag: createList({ ...metadata, tagId: id }).map((records) =>
    records.map(({ id: taskId, ...fields }) => ({
      ...createTaskTag(taskId, fields.tagId),
      ...fields,
    })),
  ),
  usage: createList({
    ...metadata,
    feature: fc.constantFrom("scan", "aiPlan"),
    usedAt: instant,
  }),
});
