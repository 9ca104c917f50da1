import fc from "fast-check";
import { createExcerpt, splitAtMatches } from "../highlight";
import { parseSearchQuery } from "../query";

test.each([
  ["Book the Café", "cafe book", ["Book", "Café"]],
  ["Cafe\u0301 menu", "café", ["Cafe\u0301"]],
  ["🎉 ﬁnal party", "party", ["party"]],
  ["tax, then TAX", "tax", ["tax", "TAX"]],
  ["notebook", "note tebo", ["notebo"]],
  ["회의 준비", "준비", ["준비"]],
])(
  "marks the original characters of %s for %s",
  (text, query, expectedTexts) => {
    const segments = splitAtMatches(text, parseSearchQuery(query));

    expect(
      segments.filter(({ isMatch }) => isMatch).map((segment) => segment.text),
    ).toEqual(expectedTexts);
  },
);

test("the segments always join to the original text", () => {
  const strings = fc.string({ unit: "binary" });

  fc.assert(
    fc.property(strings, strings, (prefix, query) => {
      const segments = splitAtMatches(prefix + query, parseSearchQuery(query));

      expect(segments.map(({ text }) => text).join("")).toBe(prefix + query);
    }),
    { seed: 1 },
  );
});

test("the excerpt of a short text is that text on one line", () => {
  expect(createExcerpt("Blue\n\nfolder", "blue")).toBe("Blue folder");
});

test("the excerpt of a long text holds the whole words around the match", () => {
  const text = `${"before ".repeat(100)}Passport${" after".repeat(100)}`;

  expect(createExcerpt(text, "passport")).toMatch(
    /^…(before ){4,5}Passport( after){5,6}…$/,
  );
});
