import { readMarks } from "./readMarks";

/** Returns a step as a Classification holds it: its text, after "[x] " if it is ticked. */
export function formatStepLine({ text, isDone }) {
  return isDone ? `[x] ${text}` : text;
}

/** Returns `{ text, isDone }`. A provider may use any done mark. */
export function parseStepLine(line) {
  const { text, isDone } = readMarks(line);
  return { text: isDone ? text : line, isDone };
}
