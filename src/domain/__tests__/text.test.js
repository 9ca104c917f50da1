import {
  collapseWhitespace,
  formatCount,
  isBlank,
  normalizeName,
  normalizeSearchText,
  removeUnstorableCharacters,
  splitLines,
} from "../text";

test.each([
  ["removes NUL", "a\0b", "ab"],
  ["removes a lone high surrogate", "a\ud83db", "ab"],
  ["removes a lone low surrogate", "a\ude00b", "ab"],
  ["keeps a surrogate pair", "a😀b", "a😀b"],
  ["keeps line breaks and tabs", "a\r\n\tb", "a\r\n\tb"],
])("removeUnstorableCharacters %s", (_, text, expected) => {
  expect(removeUnstorableCharacters(text)).toBe(expected);
});

test.each([
  [
    "joins lines with single spaces",
    " Pay\r\n\tthe\u00a0 rent ",
    "Pay the rent",
  ],
  ["removes invisible characters", "\ufeffPay \u200b rent\u200e", "Pay rent"],
  ["keeps the joiner of an emoji", "👩\u200d💻", "👩\u200d💻"],
  ["keeps the non-joiner of a Persian word", "می\u200cروم", "می\u200cروم"],
])("collapseWhitespace %s", (_, text, expected) => {
  expect(collapseWhitespace(text)).toBe(expected);
});

test.each([
  [" \n", true],
  ["\u200b\0", true],
  ["0", false],
])("isBlank(%j) is %s", (text, expected) => {
  expect(isBlank(text)).toBe(expected);
});

test.each(["\n", "\r\n", "\r", "\v", "\u2028"])(
  "splitLines splits once at %j",
  (lineBreak) => {
    expect(splitLines(`a${lineBreak}b`)).toEqual(["a", "b"]);
  },
);

test.each([
  ["case and spacing", " Home  OFFICE ", "home office"],
  ["full-width letters", "Ｑ４", "q4"],
  ["the encoding of an accent", "Cafe\u0301", "caf\u00e9"],
  ["invisible characters", "Launch\u200b", "launch"],
])("normalizeName ignores %s", (_, name, expected) => {
  expect(normalizeName(name)).toBe(expected);
});

test.each([
  ["CAFÉ", "cafe"],
  ["Straße", "strasse"],
  ["Łódź", "lodz"],
  ["İzmir", "izmir"],
  ["ΟΔΟΣ", "οδοσ"],
  ["Sam’s", "sam's"],
  ["100%_", "100%_"],
])("normalizeSearchText(%j) is %j", (text, expected) => {
  expect(normalizeSearchText(text)).toBe(expected);
});

test.each([
  [[0, "task"], "0 tasks"],
  [[1, "task"], "1 task"],
  [[2, "win is", "wins are"], "2 wins are"],
])("formatCount(...%j) is %j", (parameters, expected) => {
  expect(formatCount(...parameters)).toBe(expected);
});
