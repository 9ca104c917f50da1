import fc from "fast-check";

import { MAX_TITLE_LENGTH } from "../../limits";
import {
  compareFingerprints,
  Similarity,
} from "../duplicates/compareFingerprints";
import { FingerprintIndex } from "../duplicates/FingerprintIndex";
import { splitWords } from "../strings";
import { getItems, reviewText, reviewWithAnswer } from "./support";

const PARAMETERS = { seed: 20270111, numRuns: 100 };
const VERBS = ["call", "ring", "buy", "pick up", "book", "send", "review"];
const NOUNS = [
  "Sam",
  "Pam",
  "venue",
  "venues",
  "report",
  "draft",
  "chapter 3",
  "chapter 4",
  "牛奶",
];
const SCHEDULES = [
  "tomorrow",
  "Tuesday",
  "Fri 3pm",
  "Fri 31st",
  "Jan 20",
  "8am",
  "every Friday",
  "weekly",
];

const createOptional = (values) =>
  fc.oneof(fc.constant(""), fc.constantFrom(...values));
const titleArbitrary = fc
  .tuple(
    fc.constantFrom(...VERBS),
    fc.shuffledSubarray(NOUNS, { minLength: 1, maxLength: 2 }),
  )
  .map((parts) => parts.flat().join(" "));

// `content` is the line without its marks.
const taskLineArbitrary = fc
  .tuple(
    createOptional(["- ", "* ", "1. ", "☐ ", "[x] ", "✓ ", "★ ", "  - "]),
    titleArbitrary,
    createOptional(SCHEDULES),
  )
  .map(([mark, title, schedule]) => ({
    text: `${mark}${title} ${schedule}`,
    content: `${title} ${schedule}`,
  }));
const headingLineArbitrary = fc.constantFrom(
  { text: "", content: "" },
  { text: "Launch:", content: "Launch" },
  { text: "## Garden", content: "Garden" },
  { text: "Report\n---", content: "Report" },
  { text: "Wednesday", content: "" },
);
const pageArbitrary = fc.array(
  fc.oneof(
    { arbitrary: taskLineArbitrary, weight: 4 },
    { arbitrary: headingLineArbitrary, weight: 1 },
  ),
  { maxLength: 20, size: "max" },
);

const getPageText = (lines) => lines.map(({ text }) => text).join("\n");

/** Returns the board after the review of `text` is added, with every Question answered alike. */
function addCapture(board, text, optionIndex) {
  const { items } = reviewWithAnswer(text, optionIndex, {
    ...board,
    kind: "photo",
  });
  const tasks = board.tasks.map((task) => ({ ...task }));
  for (const { action, matchedTaskId, matchedTaskChanges, ...item } of items) {
    const matchedTask = tasks.find(({ id }) => id === matchedTaskId);
    if (matchedTask)
      Object.assign(
        matchedTask,
        matchedTaskChanges,
        action === "complete" && { isDone: true },
      );
    else if (action !== "skip")
      tasks.push({
        ...item,
        id: `task-${tasks.length}`,
        sourceIsUrgent: item.isUrgent,
      });
  }
  const tagNames = new Set(tasks.flatMap((task) => task.tagNames));
  return { tasks, tags: [...tagNames].map((name) => ({ name })) };
}

test.each(["2027-01-11T09:00", "2027-01-12T18:00"])(
  "a re-scan at %s adds, changes and asks nothing",
  (capturedAt) => {
    const property = fc.property(
      pageArbitrary,
      pageArbitrary,
      fc.constantFrom(null, 0, 1),
      (earlierPage, page, optionIndex) => {
        const earlierBoard = addCapture(
          { tasks: [], tags: [] },
          getPageText(earlierPage),
          null,
        );
        const board = addCapture(earlierBoard, getPageText(page), optionIndex);

        const { items, questions } = reviewText(getPageText(page), {
          ...board,
          kind: "photo",
          capturedAt,
        });

        expect(
          items.filter(
            (item) => item.action !== "skip" || item.matchedTaskChanges,
          ),
        ).toEqual([]);
        expect(questions).toEqual([]);
      },
    );

    fc.assert(property, PARAMETERS);
  },
);

test("every word of a line ends up in a title, step, note, tag or deadline", () => {
  const property = fc.property(pageArbitrary, (page) => {
    const items = getItems(getPageText(page));

    const storedText = items
      .flatMap((item) => [
        item.title,
        item.note,
        item.sourceDeadlineText,
        ...item.steps.map((step) => step.text),
        ...item.tagNames,
      ])
      .join(" ");
    expect(splitWords(storedText)).toEqual(
      expect.arrayContaining(
        page.flatMap(({ content }) => splitWords(content)),
      ),
    );
  });

  fc.assert(property, PARAMETERS);
});

describe("for any mix of marks, dates and separators", () => {
  // "|" is omitted because a table's column names are not kept.
  const fragments = [
    ...'\n\n\t   ,;:.!*#()"-~★✓🎂',
    "~~",
    "[x]",
    "---",
    "1.",
    "and",
    "I need to",
    "urgent",
    "done",
    "list",
    "due",
    "Friday",
    "3pm",
    "every",
    "31st",
  ];
  const noiseArbitrary = fc
    .array(fc.constantFrom(...fragments), { maxLength: 20, size: "max" })
    .map((parts) => parts.join(""));
  const textArbitrary = fc
    .tuple(noiseArbitrary, noiseArbitrary)
    .map((parts) => parts.join(" xylophone "));

  test("a word among them is kept", () => {
    const property = fc.property(textArbitrary, (text) => {
      expect(JSON.stringify(getItems(text))).toMatch(/xylophone/i);
    });

    fc.assert(property, PARAMETERS);
  });

  test("every title has a storable length", () => {
    const property = fc.property(textArbitrary, (text) => {
      expect(
        getItems(text).filter(
          ({ title }) => !title.trim() || title.length > MAX_TITLE_LENGTH,
        ),
      ).toEqual([]);
    });

    fc.assert(property, PARAMETERS);
  });
});

test("FingerprintIndex finds what a comparison with every fingerprint finds", () => {
  const fingerprintArbitrary = fc
    .array(fc.constantFrom(...VERBS, ...NOUNS, "cal"), {
      minLength: 1,
      maxLength: 4,
    })
    .map((words) => words.join(" ").toLowerCase());
  const property = fc.property(
    fc.uniqueArray(fingerprintArbitrary, { minLength: 30 }),
    fingerprintArbitrary,
    (fingerprints, query) => {
      const index = new FingerprintIndex(3);
      for (const fingerprint of fingerprints)
        index.add(fingerprint, fingerprint);

      const matches = index.findMatches(query).map(({ value }) => value);

      const expected = fingerprints.filter(
        (fingerprint) =>
          compareFingerprints(query, fingerprint, 3) !== Similarity.DIFFERENT,
      );
      expect(matches.sort()).toEqual(expected.sort());
    },
  );

  fc.assert(property, PARAMETERS);
});
