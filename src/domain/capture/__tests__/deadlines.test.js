import { getItems, reviewText, reviewWithAnswer } from "./support";

// The default capture time is Monday 2027-01-11 09:00.
test.each([
  ["today", "2027-01-11"],
  ["tmrw 3pm", "2027-01-12T15:00"],
  ["the day after tomorrow", "2027-01-13"],
  ["due Fri.", "2027-01-15"],
  ["(Thu)", "2027-01-14"],
  ["on sat", "2027-01-16"],
  ["Monday", "2027-01-11"],
  ["next Friday", "2027-01-22"],
  ["this weekend", "2027-01-16"],
  ["next week", "2027-01-18"],
  ["EOD", "2027-01-11"],
  ["by EOD Friday", "2027-01-15"],
  ["by the end of the week", "2027-01-15"],
  ["end of month", "2027-01-31"],
  ["by mid-February", "2027-02-15"],
  ["before the middle of March", "2027-03-15"],
  ["by end of Q1", "2027-03-31"],
  ["in two weeks", "2027-01-25"],
  ["the week after next", "2027-01-25"],
  ["before 5 March", "2027-03-05"],
  ["2 days before Feb 14", "2027-02-12"],
  ["the day before Friday", "2027-01-14"],
  ["a week after 5 March", "2027-03-12"],
  ["by 5 May", "2027-05-05"],
  ["at 5 March 3", "2027-03-03T17:00"],
  ["by 15 Feb 27", "2027-02-15"],
  ["on the first Monday of February", "2027-02-01"],
  ["by the last Friday in March", "2027-03-26"],
  ["in 5 business days", "2027-01-18"],
  ["in twenty days", "2027-01-31"],
  ["in 20 minutes", "2027-01-11T09:20"],
  ["by the 20th", "2027-01-20"],
  ["on the fifth", "2027-02-05"],
  ["Fri 22nd", "2027-01-22"],
  ["Jan. 15th, 3 PM", "2027-01-15T15:00"],
  ["20 Feb 2028", "2028-02-20"],
  ["Dec 31", "2027-12-31"],
  ["due Jan 4", "2027-01-04"],
  ["Feb 29", "2028-02-29"],
  ["due:2027-02-01", "2027-02-01"],
  ["@due(2027-02-01 17:00)", "2027-02-01T17:00"],
  ["at 3", "2027-01-11T15:00"],
  ["at 15h30", "2027-01-11T15:30"],
  ["Friday at 7h45", "2027-01-15T07:45"],
  ["8am", "2027-01-12T08:00"],
  ["tonight at 8", "2027-01-11T20:00"],
  ["tomorrow morning at 7", "2027-01-12T07:00"],
  ["Wed 2-4pm", "2027-01-13T14:00"],
  ["by midnight Friday", "2027-01-15T23:59"],
  ["at three thirty pm", "2027-01-11T15:30"],
])("moves %j from the title to the deadline %s", (phrase, deadline) => {
  expect(getItems(`send report ${phrase}`)).toMatchObject([
    { title: "Send report", deadline },
  ]);
});

test.each([
  ["en-US", "3/4", "2027-03-04"],
  ["en-GB", "3/4", "2027-04-03"],
  ["en-US", "22/1", "2027-01-22"],
  ["de-DE", "15.1.", "2027-01-15"],
  ["ja-JP", "2/5", "2027-02-05"],
])("in %s reads %s as %s", (locale, phrase, deadline) => {
  expect(getItems(`renew lease ${phrase}`, { locale })).toMatchObject([
    { deadline },
  ]);
});

test.each([
  ["Fri", "2027-01-09T09:00", "2027-01-15"],
  ["tomorrow", "2027-03-13T23:30", "2027-03-14"],
  ["Monday 11th", "2027-01-13T09:00", "2027-01-11"],
  ["Jan 4", "2026-12-28T09:00", "2027-01-04"],
  ["by the 31st", "2027-02-10T09:00", "2027-03-31"],
  ["tomorrow 2:30am", "2027-03-13T09:00", "2027-03-14T02:30"],
])("resolves %j captured at %s to %s", (phrase, capturedAt, deadline) => {
  expect(getItems(`call Ana ${phrase}`, { capturedAt })).toMatchObject([
    { deadline },
  ]);
});

test.each([
  [1, "2027-01-19"],
  [0, "2027-01-26"],
])(
  "with weekStartsOn=%i resolves next Tuesday on a Sunday to %s",
  (weekStartsOn, deadline) => {
    const items = getItems("call Ana next Tuesday", {
      capturedAt: "2027-01-17T09:00",
      weekStartsOn,
    });

    expect(items).toMatchObject([{ deadline }]);
  },
);

test.each([
  "Buy 2 sun hats",
  "Update sat nav",
  "Study for the SAT",
  "Call May",
  "Review march report",
  "Read for 30 min",
  "Cap the workshop at 1h30",
  "Plan a trip for mid-July",
  "Paint 3rd floor hallway",
  "Plan Sam's 21st",
  "Upgrade to node 22.11",
  "Prepare 1:1 with Sam",
  "Read John 3:16",
  "Buy 3/4 inch screws",
  "Finish part 1/2",
  "Set up 24/7 monitoring",
  "Cancel monday.com",
  "Black Friday returns",
  "Review notes from Friday",
  "Summarize last Tuesday's call",
  "End of year review",
  "Watch Friday the 13th",
  'Learn "Friday I\'m in Love"',
  "Read https://example.com/2026/3/14-notes",
  "Increase the font size by 2",
  "Pay by Feb 30",
  "Gym mon wed fri",
  "Office hours Tue/Thu 2-3pm",
  "Lectures MWF 10:00",
])("finds no deadline in %j", (title) => {
  expect(getItems(title)).toMatchObject([{ title, deadline: null }]);
});

test.each([
  ["Friday dentist at 3pm", "Dentist", "2027-01-15T15:00"],
  ["email Sam by Friday about pay", "Email Sam about pay", "2027-01-15"],
  ["problem set 2 Feb 20", "Problem set 2", "2027-02-20"],
  ["buy 2 sun hats tomorrow", "Buy 2 sun hats", "2027-01-12"],
  ["send Monday's notes by Thu", "Send Monday's notes", "2027-01-14"],
  ["dinner at 8", "Dinner", "2027-01-11T20:00"],
  ["wake up at 6", "Wake up", "2027-01-12T06:00"],
  ["stop by Friday", "Stop by", "2027-01-15"],
  ["check in Sun 6:15 a.m.", "Check in", "2027-01-17T06:15"],
  ["quiz 2 Feb 28", "Quiz 2", "2027-02-28"],
])("removes only the deadline from %j", (text, title, deadline) => {
  expect(getItems(text)).toMatchObject([{ title, deadline }]);
});

test.each([
  ["Prep for Thursday's meeting", "2027-01-14"],
  ["Conference Mar 3-5", "2027-03-03"],
  ["Friday agenda", "2027-01-15"],
  ["Call the vet Thu or Fri", "2027-01-14"],
  ["Essay due Jan 15, 5pm EST", "2027-01-15T17:00"],
])("keeps the date in %j, where it is part of the title", (title, deadline) => {
  expect(getItems(title)).toMatchObject([{ title, deadline }]);
});

describe("a weekday that contradicts its date", () => {
  test("produces a Question with both dates", () => {
    const { questions } = reviewText("essay Fri 31st");

    expect(questions).toMatchObject([
      { type: "deadline", options: ["Sunday, Jan 31", "Friday, Jan 29"] },
    ]);
  });

  test("resolves to the date until answered", () => {
    expect(getItems("essay Fri 31st")).toMatchObject([
      { deadline: "2027-01-31" },
    ]);
  });

  test("resolves to the chosen weekday and keeps the time", () => {
    const { items } = reviewWithAnswer("essay Fri 31st 5pm", 1);

    expect(items).toMatchObject([{ deadline: "2027-01-29T17:00" }]);
  });
});
