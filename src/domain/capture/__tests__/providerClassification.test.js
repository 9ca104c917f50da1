import { reviewClassification } from "./support";

test.each(["send deck", "send deck by Wed 3pm", "send deck 3pm"])(
  "resolves the deadline of the title %j",
  (title) => {
    const { items } = reviewClassification({
      tasks: [{ title, deadlineText: "Wednesday 3pm" }],
    });

    expect(items).toMatchObject([
      { title: "Send deck", deadline: "2027-01-13T15:00", zone: 3 },
    ]);
  },
);

test.each([null, "Friday", "every Friday"])(
  "resolves a repeat with deadlineText=%j",
  (deadlineText) => {
    const { items } = reviewClassification({
      tasks: [
        {
          title: "water plants every Friday",
          recurrenceText: "every Friday",
          deadlineText,
        },
      ],
    });

    expect(items).toMatchObject([
      {
        title: "Water plants",
        recurrenceRule: "weekly:5",
        deadline: "2027-01-15",
      },
    ]);
  },
);

test("returns an unresolved phrase to the title", () => {
  const { items } = reviewClassification({
    tasks: [{ title: "plant bulbs", deadlineText: "before Easter" }],
  });

  expect(items).toMatchObject([
    { title: "Plant bulbs (before Easter)", deadline: null },
  ]);
});

test("forces an urgent item into zone 1", () => {
  const { items } = reviewClassification({
    tasks: [{ title: "browse sofas", zone: 4, isUrgent: true }],
  });

  expect(items).toMatchObject([{ zone: 1 }]);
});

describe("a starred line in rawText", () => {
  test("is restored if the provider omitted it", () => {
    const { items } = reviewClassification(
      { tasks: [{ title: "Call Sam" }] },
      { rawText: "call Sam\n★ call Sam about the lease Friday" },
    );

    expect(items).toMatchObject([
      { title: "Call Sam about the lease", zone: 1, deadline: "2027-01-15" },
      { title: "Call Sam", isUrgent: false },
    ]);
  });

  test.each(["Renew pasport", "Renew passport", "Renew passport online"])(
    "marks the provider's item %j urgent",
    (title) => {
      const { items } = reviewClassification(
        { tasks: [{ title }] },
        { rawText: "★ renew pasport" },
      );

      expect(items).toMatchObject([{ title, isUrgent: true, zone: 1 }]);
    },
  );
});

describe("a transcription Question", () => {
  const classification = {
    tasks: [{ id: "line", title: "Call Sam" }],
    questions: [
      {
        itemId: "line",
        prompt: "Sam or Pam?",
        options: [
          { label: "Sam", title: "Call Sam" },
          { label: "Pam", title: "Call Pam" },
        ],
      },
    ],
  };
  const markClassification = {
    ...classification,
    questions: [
      {
        itemId: "line",
        prompt: "Is it crossed out?",
        options: [
          { label: "No", isDone: false },
          { label: "Yes", isDone: true },
        ],
      },
    ],
  };
  const rescanContext = {
    kind: "photo",
    tasks: [{ title: "Call Pam", sourceTitle: "Call Sam" }],
  };

  function chooseSecondOption(source, context) {
    const [{ id }] = reviewClassification(source, context).questions;
    return reviewClassification(source, { ...context, answers: { [id]: 1 } });
  }

  test("lists its option labels", () => {
    expect(reviewClassification(classification).questions).toMatchObject([
      {
        type: "transcription",
        itemId: "line",
        options: ["Sam", "Pam"],
        answerIndex: null,
      },
    ]);
  });

  test("replaces the title and keeps the provider's reading as the source", () => {
    expect(chooseSecondOption(classification).items).toMatchObject([
      { title: "Call Pam", sourceFingerprint: "call sam" },
    ]);
  });

  test("about a word is not asked on a re-scan", () => {
    expect(
      reviewClassification(classification, rescanContext).questions,
    ).toEqual([]);
  });

  test("about a mark can complete a task on a re-scan", () => {
    expect(
      chooseSecondOption(markClassification, rescanContext).items,
    ).toMatchObject([{ action: "complete" }]);
  });
});
