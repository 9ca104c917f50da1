import { reviewText, reviewWithAnswer } from "./support";

const ARCHIVED = { isDone: true, isArchived: true };
const BINNED = { deletedAt: 1 };
const SKIPPED = {
  items: [{ action: "skip", matchedTaskChanges: null }],
  questions: [],
};

const scanPage = (text, tasks) => reviewText(text, { kind: "photo", tasks });

describe.each([{ isDone: true }, ARCHIVED, BINNED])(
  "for a task with %j",
  (state) => {
    test.each(["book venue", "[x] book venue"])("skips %j", (text) => {
      expect(scanPage(text, [{ title: "Book venue", ...state }])).toMatchObject(
        SKIPPED,
      );
    });
  },
);

test("matches a renamed task by its captured wording", () => {
  expect(
    scanPage("book venue", [
      { title: "Reserve the hall", sourceTitle: "book venue" },
    ]),
  ).toMatchObject(SKIPPED);
});

test("matches a task that the user moved to another project", () => {
  const page = "Launch:\nbook venue";
  const [item] = scanPage(page, []).items;

  expect(scanPage(page, [{ ...item, tagNames: ["Events"] }])).toMatchObject(
    SKIPPED,
  );
});

test("keeps the zone that the user chose for a starred line", () => {
  expect(
    scanPage("★ book venue", [
      { title: "Book venue", zone: 3, sourceIsUrgent: true },
    ]),
  ).toMatchObject(SKIPPED);
});

test.each([
  ["tomorrow", "tomorrow"],
  ["Fri", "by Friday"],
])(
  "keeps the deadline when %j was read as %j before",
  (phrase, sourceDeadlineText) => {
    const tasks = [
      { title: "Book venue", deadline: "2027-01-08", sourceDeadlineText },
    ];

    expect(scanPage(`book venue ${phrase}`, tasks)).toMatchObject(SKIPPED);
  },
);

test("updates the deadline from a new phrase that equals the old one only today", () => {
  const tasks = [
    {
      title: "Book venue",
      deadline: "2027-01-08",
      sourceDeadlineText: "tomorrow",
    },
  ];

  expect(scanPage("book venue Tuesday", tasks).items).toMatchObject([
    { action: "update", deadline: "2027-01-12" },
  ]);
});

test.each([ARCHIVED, BINNED])(
  "asks about a newly starred line for a task with %j",
  (state) => {
    expect(
      scanPage("★ book venue", [{ title: "Book venue", ...state }]),
    ).toMatchObject({
      items: [{ action: "add" }],
      questions: [{ type: "duplicate" }],
    });
  },
);

test("stores only the star on an archived task after an answer of yes", () => {
  const context = {
    kind: "photo",
    tasks: [{ title: "Book venue", ...ARCHIVED }],
  };

  const { items } = reviewWithAnswer("★ book venue", 0, context);

  expect(items[0].matchedTaskChanges).toEqual({ sourceIsUrgent: true });
});

test("asks about a finished title with another date", () => {
  const tasks = [
    { title: "Pay rent", sourceDeadlineText: "Jan 1", ...ARCHIVED },
  ];

  expect(scanPage("pay rent Feb 1", tasks).questions).toHaveLength(1);
});

describe("a crossed-out repeating task", () => {
  const task = { title: "Water plants", recurrenceRule: "weekly:5" };
  const nextOccurrence = { ...task, sourceFingerprint: null };

  test("completes the captured occurrence", () => {
    expect(scanPage("[x] water plants", [task]).items).toMatchObject([
      { action: "complete" },
    ]);
  });

  test("does not complete the next occurrence", () => {
    expect(
      scanPage("[x] water plants", [nextOccurrence, { ...task, ...ARCHIVED }]),
    ).toMatchObject(SKIPPED);
  });
});
