import { getItems, getTitles } from "./support";

test.each([
  "wash car\r\n\r\nmend fence\r\n",
  "wash car\rmend fence",
  "\ufeffwash\u00a0car\n mend  fence",
  "- wash car\n- \n---\n- mend fence",
  "1. wash car 2. mend fence",
  "☐ wash car ☐ mend fence",
  "    wash car\n    mend fence",
])("reads two tasks from %j", (text) => {
  expect(getTitles(text)).toEqual(["Wash car", "Mend fence"]);
});

test("keeps lines of any script", () => {
  const titles = ["买牛奶", "Позвонить маме", "شراء الحليب", "दूध खरीदें", "🎂"];

  expect(getTitles(titles.join("\n"))).toEqual(titles);
});

test.each(["", " \n\t", "- \n---"])("returns no items for %j", (text) => {
  expect(getItems(text)).toEqual([]);
});

describe("headings", () => {
  test.each([
    "Launch:",
    "Launch:\n",
    "## Launch",
    "Launch\n------",
    "Launch\n===",
    "**Launch**",
    "Launch",
  ])("tags the group under %j", (heading) => {
    const items = getItems(
      `${heading}\n- write note\n- record demo\n\n- buy stamps`,
    );

    expect(items.map(({ tagNames }) => tagNames)).toEqual([
      ["Launch"],
      ["Launch"],
      [],
    ]);
  });

  test.each([
    "TO DO",
    "My tasks:",
    "# This week",
    "Things I need to do:",
    "Shopping list",
    "Week of Jan 11",
  ])("makes no task, tag or deadline of the title %j", (title) => {
    expect(getItems(`${title}\nwash car`)).toMatchObject([
      { title: "Wash car", tagNames: [], deadline: null },
    ]);
  });

  test.each([
    "Guest list",
    "Lesson plan",
    "Make a list",
    "Meeting notes",
    "Plan the week",
  ])("keeps the first line %j as a task", (title) => {
    expect(getTitles(`${title}\nwash car`)).toEqual([title, "Wash car"]);
  });

  test("keeps a header with no lines as a task", () => {
    expect(getTitles("wash car\n\nCall Sam:")).toEqual([
      "Wash car",
      "Call Sam",
    ]);
  });

  test("dates the lines under a day, unless they have their own date", () => {
    const items = getItems("Wednesday\nvet 3pm\npack bags\nrent due 20th");

    expect(items.map(({ deadline }) => deadline)).toEqual([
      "2027-01-13T15:00",
      "2027-01-13",
      "2027-01-20",
    ]);
  });

  test("applies a day to every project under it", () => {
    expect(
      getItems("Tuesday:\nWork:\nemail Sam\nHome:\nwash car"),
    ).toMatchObject([
      { tagNames: ["Work"], deadline: "2027-01-12" },
      { tagNames: ["Home"], deadline: "2027-01-12" },
    ]);
  });

  test("records the lines under Done as wins", () => {
    expect(getItems("Done:\nwash car\nTo do:\nmend fence")).toMatchObject([
      { title: "Mend fence", action: "add" },
      { title: "Wash car", action: "addWin" },
    ]);
  });

  test("applies a due line to the task above it", () => {
    expect(getItems("Essay\nDue Friday\nWash car")).toMatchObject([
      { title: "Essay", deadline: "2027-01-15" },
      { title: "Wash car", deadline: null },
    ]);
  });
});

describe("indented lines", () => {
  test("become steps", () => {
    expect(getItems("Pack\n  - passport\n\t\tcharger")).toMatchObject([
      { title: "Pack", steps: [{ text: "Passport" }, { text: "Charger" }] },
    ]);
  });

  test("become ticked steps when ticked", () => {
    expect(getItems("Pack\n  [x] passport")).toMatchObject([
      {
        action: "add",
        steps: [{ text: "Passport", isDone: true }],
        note: null,
      },
    ]);
  });

  test("make their task urgent when starred", () => {
    expect(getItems("Pack\n  ★ passport")).toMatchObject([
      { isUrgent: true, steps: [{ text: "Passport" }] },
    ]);
  });
});

describe("tables", () => {
  test.each([
    "| Task | Due | Done |\n|---|---|---|\n| Essay | Jan 20 | |\n| Book room | | ✓ |",
    "Status\tTask\tDue date\nOpen\tEssay\t1/20/2027\nDone\tBook room\t",
    '```tsv\nEssay\tJan 20\t"2,000\nwords"\nBook room\tdone\n```',
    "FALSE\tEssay\tJan 20\nTRUE\tBook room\t",
    'Title,Deadline,Completed\n"Essay","Jan 20, 2027",no\nBook room,,yes',
  ])("reads the rows of %j", (text) => {
    expect(getItems(text)).toMatchObject([
      { title: "Essay", action: "add", deadline: "2027-01-20" },
      { title: "Book room", action: "addWin", deadline: null },
    ]);
  });

  test("keeps other columns in the note", () => {
    expect(
      getItems("Task\tOwner\tProject\nSend deck\tSam\tLaunch"),
    ).toMatchObject([
      { title: "Send deck", tagNames: ["Launch"], note: "Owner: Sam" },
    ]);
  });
});

test("reads a syllabus", () => {
  expect(
    getItems("BIO 101:\nJan 20 – Quiz 1\nFeb 3: Lab report due"),
  ).toMatchObject([
    { title: "Quiz 1", deadline: "2027-01-20", tagNames: ["BIO 101"] },
    { title: "Lab report", deadline: "2027-02-03", tagNames: ["BIO 101"] },
  ]);
});

test.each([
  "[10/01/2027, 18:02:11] Sam: ",
  "1/10/27, 6:02 PM - Sam: ",
  "Sam Lee  9:14 AM\n",
])("moves the chat prefix %j to the note", (prefix) => {
  expect(getItems(`${prefix}can you buy milk?`)).toMatchObject([
    { title: "Buy milk", deadline: null, note: expect.stringContaining("Sam") },
  ]);
});

test("removes the letter o where it is the bullet of several lines", () => {
  expect(getTitles("o mow lawn\no oil chain")).toEqual([
    "Mow lawn",
    "Oil chain",
  ]);
});

test("reads a plain header above one bullet where other groups have the same form", () => {
  const items = getItems(
    "Garden\n- mow lawn\n- rake leaves\n\nBike\n- oil chain",
  );

  expect(items.map((item) => item.tagNames[0])).toEqual([
    "Garden",
    "Garden",
    "Bike",
  ]);
});
