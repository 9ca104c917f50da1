import { createFingerprint } from "..";
import { getItems, reviewText, reviewWithAnswer } from "./support";

const YES = 0;
const NO = 1;

test.each([
  ["Buy the MILK!", "buy milk"],
  ["Réserver Sam’s café", "reserver sams cafe"],
  ["Exercise 1.1", "exercise 1.1"],
  ["Do not switch off", "do not switch off"],
  ["Take vitamin A", "take vitamin a"],
  ["买牛奶 ☕️", "买牛奶"],
  ["🎂", ""],
])("the fingerprint of %j is %j", (title, expected) => {
  expect(createFingerprint(title)).toBe(expected);
});

describe("against an open task", () => {
  test.each([
    ["Buy the MILK!", "buy milk"],
    ["e-mail Priya", "Email Priya"],
    ["send invoice to Acme", "Send Acme invoice"],
  ])("skips %j for %j", (text, title) => {
    expect(reviewText(text, { tasks: [{ title }] })).toMatchObject({
      items: [
        { action: "skip", matchedTaskId: "task-0", matchedTaskChanges: null },
      ],
      questions: [],
    });
  });

  test.each([
    ["send quarterly report draft", "Send quarterly report"],
    ["Ring Sam re: invoice", "Call Sam"],
    ["pick up groceries", "Buy groceries"],
    ["book dentst", "Book dentist"],
    ["laudnry", "Laundry"],
    [
      "move cash from savings to checking",
      "Move cash from checking to savings",
    ],
  ])("keeps %j and asks about %j", (text, title) => {
    expect(reviewText(text, { tasks: [{ title }] })).toMatchObject({
      items: [{ action: "add" }],
      questions: [{ type: "duplicate", answerIndex: null }],
    });
  });

  test.each([
    ["call Tom", "Call Tim"],
    ["read biology textbook chapter 4", "Read biology textbook chapter 3"],
    ["chapter 2 exercise 3", "Chapter 3 exercise 2"],
    ["solve exercise 1.1", "Solve exercise 11"],
    ["switch alarm off", "Switch alarm on"],
    ["买牛肉", "买牛奶"],
    ["🎂", "🎉"],
  ])("adds %j beside %j", (text, title) => {
    expect(reviewText(text, { tasks: [{ title }] })).toMatchObject({
      items: [{ action: "add" }],
      questions: [],
    });
  });

  test("adds the same title under another project", () => {
    const tasks = [{ title: "Problem set 3", tagNames: ["Maths"] }];

    expect(getItems("Physics:\nproblem set 3", { tasks })).toMatchObject([
      { action: "add" },
    ]);
  });

  test("does not count a role as another project", () => {
    const context = {
      tasks: [{ title: "Write brief", tagNames: ["Manager"] }],
      tags: [{ name: "Manager", kind: "role" }],
    };

    expect(getItems("Launch:\nwrite brief", context)).toMatchObject([
      { action: "skip" },
    ]);
  });

  test("completes it from a ticked line", () => {
    expect(
      getItems("[x] book venue", { tasks: [{ title: "Book venue" }] }),
    ).toMatchObject([{ action: "complete", matchedTaskId: "task-0" }]);
  });

  test.each([
    ["★ book venue", { zone: 1, sourceIsUrgent: true }],
    [
      "book venue by Thursday",
      { deadline: "2027-01-14", sourceDeadlineText: "Thursday" },
    ],
    [
      "book venue every Friday",
      {
        deadline: "2027-01-15",
        recurrenceRule: "weekly:5",
        sourceDeadlineText: "every Friday",
      },
    ],
  ])("updates it from %j", (text, expectedChanges) => {
    const [item] = getItems(text, { tasks: [{ title: "Book venue" }] });

    expect(item.action).toBe("update");
    expect(item.matchedTaskChanges).toEqual(expectedChanges);
  });

  test("asks about the closest of several similar tasks", () => {
    const tasks = [
      { title: "Submit budget report" },
      { title: "Send budget reports" },
    ];

    const { questions } = reviewText("send budget report", { tasks });

    expect(questions).toMatchObject([
      {
        prompt:
          "Is “Send budget report” the same as “Send budget reports” on your board?",
      },
    ]);
  });
});

describe("an answer", () => {
  const tasks = [{ title: "Call Sam" }];

  test("of yes skips the line and stores its wording", () => {
    expect(reviewWithAnswer("ring Sam", YES, { tasks })).toMatchObject({
      items: [
        {
          action: "skip",
          matchedTaskChanges: { sourceFingerprint: "call sam\nring sam" },
        },
      ],
      questions: [{ answerIndex: YES }],
    });
  });

  test("of yes completes the task from a ticked line", () => {
    expect(
      reviewWithAnswer("[x] ring Sam", YES, { tasks }).items,
    ).toMatchObject([{ action: "complete" }]);
  });

  test("of no adds the line", () => {
    expect(reviewWithAnswer("ring Sam", NO, { tasks }).items).toMatchObject([
      { action: "add", matchedTaskId: null },
    ]);
  });

  test("of yes merges two lines of the capture", () => {
    expect(
      reviewWithAnswer("call Sam\nring Sam Friday", YES).items,
    ).toMatchObject([
      { action: "add", deadline: "2027-01-15" },
      { action: "skip" },
    ]);
  });
});

describe("within a capture", () => {
  test("a repeated line gives its star and steps to the first", () => {
    expect(getItems("wash car\n★ Wash the car\n  rinse")).toMatchObject([
      { action: "add", zone: 1, steps: [{ text: "Rinse" }] },
      { action: "skip" },
    ]);
  });

  test.each(["gym Mon\ngym Wed", "Maths:\nrevise\nPhysics:\nrevise"])(
    "%j is two tasks",
    (text) => {
      expect(getItems(text)).toMatchObject([
        { action: "add" },
        { action: "add" },
      ]);
    },
  );

  test("a task matches only the line with its deadline", () => {
    const tasks = [{ title: "Gym", deadline: "2027-01-13" }];

    expect(getItems("gym Mon\ngym Wed", { tasks })).toMatchObject([
      { action: "add" },
      { action: "skip" },
    ]);
  });
});

describe("typing a task that is not open", () => {
  test("asks if it was finished this week", () => {
    const { questions } = reviewText("water plants", {
      tasks: [{ title: "Water plants", isDone: true }],
    });

    expect(questions).toMatchObject([{ type: "duplicate" }]);
  });

  test.each([{ isDone: true, isArchived: true }, { deletedAt: 1 }])(
    "adds it again for %j",
    (state) => {
      const tasks = [{ title: "Water plants", ...state }];

      expect(reviewText("water plants", { tasks })).toMatchObject({
        items: [{ action: "add" }],
        questions: [],
      });
    },
  );
});

test("a fingerprint omits a closing remark on low priority", () => {
  expect(createFingerprint("clean garage (not urgent)")).toBe("clean garage");
});

test.each([
  ["a duplicate", "exam"],
  ["an update", "exam Friday"],
])("%s that the user adds separately creates a task", (description, text) => {
  const context = { tasks: [{ title: "Exam" }], separateItemIds: ["item-0"] };

  expect(getItems(text, context)).toMatchObject([
    { action: "add", matchedTaskId: null, matchedTaskChanges: null },
  ]);
});
