import { getItems } from "./support";

test.each([
  "- ",
  "-",
  "• ",
  "\t◦\t",
  "o\t",
  "+ ",
  "1. ",
  "12) ",
  "(1) ",
  "a) ",
  "ii. ",
  "- [ ] ",
  "* [ ] ",
  "☐ ",
  "> - ",
  "(B) ",
  "-\u00a0",
])("removes the bullet %j", (bullet) => {
  expect(getItems(`${bullet}wash car`)).toMatchObject([
    { title: "Wash car", action: "add", isUrgent: false },
  ]);
});

test.each([
  "[x] wash car",
  "- [X] wash car",
  "☑ wash car",
  "wash car ✔️",
  "~~wash car~~",
  "wash car".replace(/./g, "$&\u0336"),
  "x wash car",
  "X wash car",
  "x 2027-01-09 2027-01-02 wash car",
  "DONE wash car",
  "wash car - done",
  "- wash car @done(2027-01-08)",
  "- [x] wash car ✅ 2027-01-08",
])("reads %j as a win", (text) => {
  expect(getItems(text)).toMatchObject([
    { title: "Wash car", action: "addWin", isDone: true, deadline: null },
  ]);
});

test.each([
  "★ wash car",
  "wash car ⭐",
  "* wash car",
  "wash car*",
  "wash car!!",
  "URGENT: wash car",
  "[urgent] wash car",
  "wash car asap",
  "wash car, it's urgent",
  "(A) wash car",
  "Wash car. Urgent!",
])("reads %j as urgent", (text) => {
  expect(getItems(text)).toMatchObject([
    { title: "Wash car", isUrgent: true, zone: 1 },
  ]);
});

test.each([
  "X-ray appointment",
  "Get nails done",
  "Tidy garage, not urgent",
  "Find urgent care clinic",
  "Buy ASAP Rocky tickets",
  "Ask if it's urgent",
  "Delete *.tmp files",
  "Leave 5★ review",
  "3.5mm cable",
  "Learn C# and C++",
  "Call +44 20 7946 0958",
  'Fix <b>bold</b> in the "quote"',
])("finds no mark in %j", (title) => {
  expect(getItems(title)).toMatchObject([
    { title, action: "add", isUrgent: false, tagNames: [] },
  ]);
});

test("reads both marks on one line", () => {
  expect(getItems("★ [x] wash car")).toMatchObject([
    { title: "Wash car", isUrgent: true, isDone: true },
  ]);
});

test.each([
  "* wash car\n* mend fence",
  "Home:\n* wash car\n  - rinse\n* mend fence",
  "- **wash car**\n- mend fence",
])("finds no star in %j", (text) => {
  expect(getItems(text)).toMatchObject([
    { title: "Wash car", isUrgent: false },
    { title: "Mend fence", isUrgent: false },
  ]);
});

test("lists a starred line first", () => {
  expect(getItems("wash car\n* mend fence")).toMatchObject([
    { title: "Mend fence", isUrgent: true },
    { title: "Wash car", isUrgent: false },
  ]);
});

test("reads asterisks as stars below a plain task", () => {
  const items = getItems("Dentist\n* call Sam\n* pay rent");

  expect(items.map(({ isUrgent }) => isUrgent)).toEqual([true, true, false]);
});

test("reads a short struck word as a correction", () => {
  expect(getItems("meet Sam ~~Tue~~ Wed")).toMatchObject([
    { action: "add", deadline: "2027-01-13" },
  ]);
});
