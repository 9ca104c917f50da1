import fc from "fast-check";
import * as v from "valibot";
import { recordsArbitrary } from "../../../../dev/testing/recordArbitraries";
import {
  SERVER_SCHEMAS,
  getServerSchemaErrors,
} from "../../../../dev/testing/serverSchemas";
import { RECORD_KINDS } from "../../records";
import { RECORD_SCHEMAS } from "../recordSchemas";

const SAMPLES = fc.sample(recordsArbitrary, { seed: 1, numRuns: 10 });

// The rules of every field in the OpenAPI file, from which the boundary values below derive.
const FIELD_RULES = Object.values(SERVER_SCHEMAS)
  .flatMap((schema) => Object.values(schema.properties))
  .flatMap((rule) => rule.anyOf ?? rule.items ?? rule);

const collectKeywordValues = (...keywords) => [
  ...new Set(
    FIELD_RULES.flatMap((rule) =>
      keywords.flatMap((keyword) => rule[keyword] ?? []),
    ),
  ),
];
const addNeighbors = (numbers) =>
  numbers.flatMap((number) => [number - 1, number, number + 1]);

const TEXT_VALUES = [
  ...collectKeywordValues("enum"),
  ...addNeighbors(collectKeywordValues("minLength", "maxLength")).map(
    (length) => "x".repeat(length),
  ),
  ...[
    "a\0",
    "😀".repeat(200),
    "#12345",
    "#ABCDEF",
    "weekly:6",
    "weekly:7",
    "monthly:0",
    "monthly:32",
  ],
  ...[
    "2027-01-15",
    "2027-1-15",
    "2027-01-15T17:00",
    "2027-01-15 17:00",
    "2027-01-15T17:00Z",
    "2027-01-15T17:00:00",
  ],
];
const OTHER_VALUES = [
  ...addNeighbors(
    collectKeywordValues(
      "minimum",
      "maximum",
      "exclusiveMinimum",
      "exclusiveMaximum",
    ),
  ),
  ...[undefined, null, true, 1.5, [], {}],
];

const getSchemaName = (kind) =>
  `${kind[0].toUpperCase()}${kind.slice(1)}Record`;
const getSampleRecords = (kind) => SAMPLES.flatMap((records) => records[kind]);
const isContainer = (value) => typeof value === "object" && value !== null;

/** Returns `{ path, replaceValue }` for each nested field of `container`. `replaceValue` returns a changed copy. */
function listFields(container) {
  return Object.entries(container).flatMap(([key, value]) => {
    const isArray = Array.isArray(container);
    const path = isArray ? "[]" : `.${key}`;
    const replaceValue = (newValue) =>
      isArray
        ? container.with(key, newValue)
        : { ...container, [key]: newValue };
    const nestedFields = (isContainer(value) ? listFields(value) : []).map(
      (field) => ({
        path: path + field.path,
        replaceValue: (newValue) => replaceValue(field.replaceValue(newValue)),
      }),
    );
    return [{ path, replaceValue }, ...nestedFields];
  });
}

/** Puts each of `values` in each field of a valid record, and returns the verdict of both schemas. */
function compareSchemas(kind, values) {
  const fieldsByPath = new Map(
    getSampleRecords(kind)
      .flatMap(listFields)
      .map((field) => [field.path, field]),
  );
  return [...fieldsByPath.values()].flatMap(({ path, replaceValue }) =>
    values.map((value) => ({
      change: `${path} = ${String(value).slice(0, 30)}`,
      isValidInBackup: v.is(RECORD_SCHEMAS[kind], replaceValue(value)),
      isValidOnServer: !getServerSchemaErrors(
        getSchemaName(kind),
        replaceValue(value),
      ),
    })),
  );
}

describe.each(RECORD_KINDS)("the %s schema", (kind) => {
  test("has the server's fields", () => {
    const { properties } = SERVER_SCHEMAS[getSchemaName(kind)];

    expect(Object.keys(RECORD_SCHEMAS[kind].entries).sort()).toEqual(
      Object.keys(properties).sort(),
    );
  });

  test("accepts no value that the server refuses", () => {
    const verdicts = compareSchemas(kind, [...TEXT_VALUES, ...OTHER_VALUES]);

    expect(
      verdicts.filter(
        (verdict) => verdict.isValidInBackup && !verdict.isValidOnServer,
      ),
    ).toEqual([]);
  });

  test("accepts the strings that the server accepts", () => {
    const verdicts = compareSchemas(kind, TEXT_VALUES);

    expect(
      verdicts.filter(
        (verdict) => verdict.isValidOnServer && !verdict.isValidInBackup,
      ),
    ).toEqual([]);
  });
});

// The OpenAPI file cannot express these rules.
test.each([
  ["task", { deadline: "2027-02-29" }],
  ["task", { deadline: "2027-01-15T24:00" }],
  ["task", { deadline: "0000-01-15" }],
  ["task", { deferredUntil: "2027-13-01" }],
  ["task", { title: "lone \ud83d surrogate" }],
  ["task", { deletedAt: 0 }],
  ["task", { updatedAt: 8_640_000_000_000_000 }],
  ["week", { nextStartDate: "9999-12-31" }],
  ["taskTag", { tagId: "00000000-0000-4000-8000-000000000000" }],
])("rejects a %s with %j", (kind, changes) => {
  const [record] = getSampleRecords(kind);

  expect(v.is(RECORD_SCHEMAS[kind], { ...record, ...changes })).toBe(false);
});
