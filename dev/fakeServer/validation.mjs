// Validates requests against the real server's OpenAPI file.
import { readFileSync } from "node:fs";

import addFormats from "ajv-formats";
import Ajv from "ajv/dist/2020.js";

import { InvalidRequestError } from "./errors.mjs";

const OPENAPI_URL = new URL("../../server/openapi.json", import.meta.url);

export const openApi = JSON.parse(readFileSync(OPENAPI_URL));

const ajv = addFormats(new Ajv({ strictSchema: false, useDefaults: true }));
ajv.addSchema(openApi, "openapi");

export const getSchemaReference = (name) =>
  `openapi#/components/schemas/${name}`;

/** Returns why `value` does not match `schema` (an object or a reference), or null. */
export function getValidationMessage(schema, value) {
  return ajv.validate(schema, value) ? null : ajv.errorsText();
}

export function validateValue(schema, value) {
  const message = getValidationMessage(schema, value);
  if (message) {
    throw new InvalidRequestError(message);
  }
  return value;
}

export function validateBody(request, schemaName) {
  return validateValue(getSchemaReference(schemaName), request.body);
}
