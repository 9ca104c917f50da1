import {
  MAX_CAPTURE_ITEMS,
  MAX_CAPTURE_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_STEP_LENGTH,
  MAX_STEPS_PER_TASK,
} from "../../limits";
import { getItems } from "./support";

const createLines = (count, prefix) =>
  Array.from({ length: count }, (_, index) => `${prefix} ${index}`).join("\n");

test.each([
  ["length", "a".repeat(MAX_CAPTURE_LENGTH + 1)],
  ["items", createLines(MAX_CAPTURE_ITEMS + 1, "pay invoice")],
])("throws CaptureLimitError past the %s limit", (limitName, text) => {
  expect(() => getItems(text)).toThrow(
    expect.objectContaining({ name: "CaptureLimitError", limitName }),
  );
});

test("accepts MAX_CAPTURE_ITEMS items", () => {
  expect(getItems(createLines(MAX_CAPTURE_ITEMS, "pay invoice"))).toHaveLength(
    MAX_CAPTURE_ITEMS,
  );
});

test("continues a long title in the note, from a word boundary", () => {
  const title = `Write${" word".repeat(38)}`;

  expect(getItems(`${title} continuation`)).toMatchObject([
    { title, note: "continuation" },
  ]);
});

test("does not split a surrogate pair", () => {
  expect(getItems(`A${"🎂".repeat(100)}`)).toMatchObject([
    { title: `A${"🎂".repeat(99)}`, note: "🎂" },
  ]);
});

test("continues a long note in a second item", () => {
  const [first, second] = getItems("A".repeat(MAX_CAPTURE_LENGTH));

  expect(first.note).toHaveLength(MAX_NOTE_LENGTH);
  expect(first.title + first.note + second.note).toHaveLength(
    MAX_CAPTURE_LENGTH,
  );
});

test("moves the steps past the limit to the note", () => {
  const [item] = getItems(
    `Pack\n${createLines(MAX_STEPS_PER_TASK + 1, "  box")}`,
  );

  expect(item.steps).toHaveLength(MAX_STEPS_PER_TASK);
  expect(item.note).toBe("box 100");
});

test("keeps the whole of a long step in the note", () => {
  const step = "A".repeat(MAX_STEP_LENGTH);

  expect(getItems(`Pack\n  ${step}B`)).toMatchObject([
    { steps: [{ text: step }], note: `${step}B` },
  ]);
});

test("keeps the whole of a long header in the note", () => {
  const header = "Kitchen and bathroom renovation phase two";

  expect(getItems(`${header}:\norder tiles`)).toMatchObject([
    { tagNames: ["Kitchen and bathroom"], note: header },
  ]);
});
