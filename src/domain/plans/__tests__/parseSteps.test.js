import { parseSteps, validateNewSteps } from "../parseSteps";

test.each([
  ["plain lines", "Book the room\nSend invites"],
  ["CRLF and blank lines", "Book the room\r\n\r\n  Send invites\r\n"],
  ["dashes", "- Book the room\n- Send invites"],
  ["asterisks", "* Book the room\n* Send invites"],
  ["bullets and tabs", "\ufeff•\tBook the room\n•\tSend invites"],
  ["numbers and bold", "1. **Book the room**\n2) Send invites"],
  ["checkboxes", "- [ ] Book the room\n☐ Send invites"],
])("reads a list with %s", (name, text) => {
  expect(parseSteps(text)).toEqual([
    { text: "Book the room", minutes: null, isDone: false },
    { text: "Send invites", minutes: null, isDone: false },
  ]);
});

test("reads a ticked line as a done step", () => {
  expect(parseSteps("- [x] Book the room")).toMatchObject([
    { text: "Book the room", isDone: true },
  ]);
});

test.each([
  ["Call Sam 10 min", "Call Sam", 10],
  ["Call Sam (10m)", "Call Sam", 10],
  ["Call Sam – 10m", "Call Sam", 10],
  ["Call Sam, ~10 minutes", "Call Sam", 10],
  ["Draft it 1h 30", "Draft it", 90],
  ["Draft it 1 hour and 30 minutes", "Draft it", 90],
  ["Read chapter 3 45 min", "Read chapter 3", 45],
])("moves the estimate out of %p", (line, text, minutes) => {
  expect(parseSteps(line)).toMatchObject([{ text, minutes }]);
});

test.each([
  "Read chapter 12",
  "Swim 400m",
  "Print copies (30)",
  "Standup - 9:30",
  "Meet at 14h",
  "Bake for 1h 30 min",
  "Leave in 10 min",
  "Soak the beans 48 hours",
  "15 min",
  "1 h 30 min",
  "30 min walk",
])("keeps %p as written", (line) => {
  expect(parseSteps(line)).toMatchObject([{ text: line, minutes: null }]);
});

test("accepts the step that fills the plan", () => {
  expect(validateNewSteps(parseSteps("Last"), 99)).toBeUndefined();
});

test("says how many steps still fit", () => {
  expect(validateNewSteps(parseSteps("One\nTwo\nThree"), 98)).toBe(
    "A plan can have up to 100 steps. There’s room for 2 more.",
  );
});

test("names the line that is too long", () => {
  const steps = parseSteps(`Short\n${"y".repeat(203)}`);

  expect(validateNewSteps(steps, 0)).toBe(
    "Line 2: A step can have up to 200 characters. Shorten it by 3.",
  );
});
