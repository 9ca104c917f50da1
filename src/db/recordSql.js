import { METADATA_FIELDS, RECORD_DEFAULTS } from "../domain/records";

/*
 * Records cross the native bridge as one JSON string per statement, which is several times faster
 * than one value per column.
 */

export const TABLE_NAMES = {
  week: "weeks",
  task: "tasks",
  step: "steps",
  tag: "tags",
  taskTag: "taskTags",
  usage: "usages",
};

/** A set for `IN`, bound to one parameter that holds a JSON array. */
export const JSON_ARRAY_VALUES = "(SELECT value FROM json_each(?))";

function buildFieldSql(kind, field) {
  const column = `${TABLE_NAMES[kind]}."${field}"`;
  const defaultValue = RECORD_DEFAULTS[kind][field];
  if (typeof defaultValue === "boolean")
    return `'${field}', json(iif(${column}, 'true', 'false'))`;
  if (defaultValue instanceof Object) return `'${field}', json(${column})`;
  return `'${field}', ${column}`;
}

export function getRecordFields(kind) {
  return [...METADATA_FIELDS, ...Object.keys(RECORD_DEFAULTS[kind])];
}

/** Returns the arguments of a `json_object` call that selects `fields` of a `kind` row. */
export function buildFieldsSql(kind, fields = getRecordFields(kind)) {
  return fields.map((field) => buildFieldSql(kind, field)).join(", ");
}

/** Returns an expression for a `kind` row as a JSON record, or as a tombstone if it is purged. */
export function buildRecordSql(kind) {
  return `json(iif(
    ${TABLE_NAMES[kind]}.purgedAt IS NULL,
    json_object(${buildFieldsSql(kind)}),
    json_object(${buildFieldsSql(kind, METADATA_FIELDS)})
  ))`;
}

/** Runs `sql`, which selects one column named `json`, and returns the parsed value. */
export async function selectJson(connection, sql, parameters = []) {
  const row = await connection.getFirstAsync(sql, parameters);
  return JSON.parse(row.json);
}
