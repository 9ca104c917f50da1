import addFormats from "ajv-formats";
import Ajv from "ajv/dist/2020";
import openApi from "../../server/openapi.json";

const ajv = addFormats(new Ajv({ strictSchema: false })).addSchema(
  openApi,
  "openapi",
);

export const SERVER_SCHEMAS = openApi.components.schemas;

export function matchesServerSchema(schemaName, value) {
  return ajv.validate(`openapi#/components/schemas/${schemaName}`, value);
}
