import { readFileSync } from "node:fs";

export function readSampleFile(fileName) {
  return readFileSync(new URL(`../samples/${fileName}`, import.meta.url));
}

export function readSampleJson(name) {
  return JSON.parse(readSampleFile(`${name}.json`));
}
