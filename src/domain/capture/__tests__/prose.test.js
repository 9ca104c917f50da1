import { getItems, getTitles } from "./support";

test.each([
  "call the vet; pay rent",
  "call the vet, pay rent",
  "Call the vet. Pay rent.",
  "call the vet and pay rent",
  "call the vet then pay rent",
  "call the vet / pay rent",
  "I need to call the vet and also I should really pay rent",
  "Okay, so. Remind me to call the vet. Oh and don't forget to pay rent. That's it.",
])("splits the typed text %j", (text) => {
  expect(getTitles(text)).toEqual(["Call the vet", "Pay rent"]);
});

test.each([
  "call the vet pay rent",
  "um I've got to call the vet I also need to uh pay rent",
  "first call the vet second pay rent and yeah",
])("splits the dictation %j", (text) => {
  expect(getTitles(text, { kind: "voice" })).toEqual([
    "Call the vet",
    "Pay rent",
  ]);
});

test.each([
  ["laundry, dishes, taxes", ["Laundry", "Dishes", "Taxes"]],
  ["dentist Tuesday, essay due Friday", ["Dentist", "Essay"]],
  [
    "buy eggs, rice and lemons, call Sam",
    ["Buy eggs, rice and lemons", "Call Sam"],
  ],
  ["call vet, new tyres, pay rent", ["Call vet", "New tyres", "Pay rent"]],
  ["See Dr. Patel. Renew passport.", ["See Dr. Patel", "Renew passport"]],
  ["买牛奶；洗车。", ["买牛奶", "洗车"]],
])("splits %j into %j", (text, expectedTitles) => {
  expect(getTitles(text)).toEqual(expectedTitles);
});

test.each([
  "Buy salt and pepper",
  "Buy soap and paint thinner",
  "Buy milk, water bottles",
  "Wash and fold laundry",
  "Print the form and sign it",
  "Email Sam, Ana and Bo",
  "Call the bank and ask about fees",
  "Go to the shop and buy milk",
  "Fix drag and drop bug",
  "If it rains, cancel picnic",
  "Call Sam (and email Jo; both know)",
  "Email J. Smith at the U.S. embassy",
  "First aid kit",
])("keeps the typed text %j whole", (title) => {
  expect(getTitles(title)).toEqual([title]);
});

test.each([
  "Schedule a conference call with the team",
  "Help Dad clean the garage",
  "Tell Sam I need to leave",
  "Pay water bill",
])("keeps the dictation %j whole", (title) => {
  expect(getTitles(title, { kind: "voice" })).toEqual([title]);
});

test("moves a comment to the note and takes its deadline", () => {
  expect(getItems("Email Sam. He needs it by Friday.")).toMatchObject([
    {
      title: "Email Sam",
      deadline: "2027-01-15",
      note: "He needs it by Friday.",
    },
  ]);
});

test("removes a lead-in that follows a date", () => {
  expect(getItems("so tomorrow I have to call Sam")).toMatchObject([
    { title: "Call Sam", deadline: "2027-01-12" },
  ]);
});

test.each(["The site is down, fix right now", "Passport expires, renew soon"])(
  "keeps a verb without an object with its clause in %j",
  (text) => {
    expect(getTitles(text)).toEqual([text]);
  },
);

test("splits before a task that the writer keeps meaning to do", () => {
  expect(
    getTitles("the car needs oil and I keep meaning to cancel Netflix"),
  ).toEqual(["The car needs oil", "Cancel Netflix"]);
});

test.each([
  [
    "tomorrow drop the kids off then go to the dentist at 10:30",
    "2027-01-12T10:30",
  ],
  ["pay rent tomorrow; go to the dentist at 10:30", "2027-01-11T10:30"],
])("in %j the time is %s", (text, deadline) => {
  expect(getItems(text)[1]).toMatchObject({
    title: "Go to the dentist",
    deadline,
  });
});
