import addFormats from "ajv-formats";
import Ajv from "ajv/dist/2020";
import openApi from "../../server/openapi.json";

const ajv = addFormats(new Ajv({ strictSchema: false })).addSchema(
  openApi,
  "openapi",
);

export const SERVER_SCHEMAS = openApi.components.schemas;

/** Returns why `value` does not match the OpenAPI schema `schemaName`, or null if it does. */
export function getServerSchemaErrors(schemaName, value) {
  ajv.validate(`openapi#/components/schemas/${schemaName}`, value);
  return ajv.errors;
}
