import { getItems } from "./support";

test.each([
  ["every Friday", "weekly:5", "2027-01-15"],
  ["on Tuesdays", "weekly:2", "2027-01-12"],
  ["weekly", "weekly:1", "2027-01-11"],
  ["every 15th", "monthly:15", "2027-01-15"],
  ["on the 1st of every month", "monthly:1", "2027-02-01"],
  ["at the end of each month", "monthly:31", "2027-01-31"],
  ["daily", "daily", "2027-01-11"],
  ["every day at 8am", "daily", "2027-01-12T08:00"],
  ["every weekday", "weekdays", "2027-01-11"],
  ["every Thursday starting Feb 1", "weekly:4", "2027-02-04"],
])("reads %j as %s, first due %s", (phrase, recurrenceRule, deadline) => {
  expect(getItems(`water plants ${phrase}`)).toMatchObject([
    { title: "Water plants", recurrenceRule, deadline },
  ]);
});

test.each(["Weekly report", "Monthly comms", "Cancel Daily Mail"])(
  "finds no repeat in the adjective of %j",
  (title) => {
    expect(getItems(title)).toMatchObject([
      { title, recurrenceRule: null, deadline: null },
    ]);
  },
);

test.each([
  "Gym every Monday and Thursday",
  "Payroll every other Friday",
  "Water cactus every 2 weeks",
])("leaves the unsupported repeat in %j", (title) => {
  expect(getItems(title)).toMatchObject([
    { title, recurrenceRule: null, deadline: null },
  ]);
});

test("applies a repeat heading to its lines", () => {
  expect(getItems("Every Sunday:\ncall Mum 6pm")).toMatchObject([
    {
      title: "Call Mum",
      recurrenceRule: "weekly:0",
      deadline: "2027-01-17T18:00",
    },
  ]);
});
