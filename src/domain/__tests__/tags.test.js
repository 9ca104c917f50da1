import {
  compareTags,
  TAG_COLORS,
  describeReactivationConflict,
  groupActiveTagsByKind,
  parseAliases,
  pickTagColor,
  validateAliases,
  validateTagName,
} from "../tags";

const LAUNCH_TAG = {
  name: "Spring launch",
  kind: "project",
  aliases: ["go-live"],
  retiredAt: null,
};
const RETIRED_TAG = {
  name: "Hiring",
  kind: "project",
  aliases: ["recruiting"],
  retiredAt: 1,
};
const TAGS = [LAUNCH_TAG, RETIRED_TAG];

describe("validateTagName", () => {
  test.each(["Finance", "Hiring", "x".repeat(30)])("accepts %j", (name) => {
    expect(validateTagName(name, TAGS)).toBeUndefined();
  });

  test.each([
    ["  ", /name/],
    ["x".repeat(31), /up to 30 characters/],
    [" SPRING  launch ", /already have a tag called “Spring launch”/],
  ])("rejects %j", (name, expectedMessage) => {
    expect(validateTagName(name, TAGS)).toMatch(expectedMessage);
  });
});

test.each([
  ["", []],
  [" tax ,bills,, ", ["tax", "bills"]],
  ["Tax, tax, TAX", ["Tax"]],
  ["tax; bills\nyear end", ["tax", "bills", "year end"]],
  ["税金、請求書，経費", ["税金", "請求書", "経費"]],
])("parses the aliases %j", (text, expectedAliases) => {
  expect(parseAliases(text)).toEqual(expectedAliases);
});

describe("validateAliases", () => {
  test("accepts the name and the alias of a retired tag", () => {
    expect(validateAliases(["hiring", "recruiting"], TAGS)).toBeUndefined();
  });

  test.each([
    ["an active tag's name", ["spring LAUNCH"], /your tag “Spring launch”/],
    ["an active tag's alias", ["Go-Live"], /your tag “Spring launch”/],
    ["an alias of 31 characters", ["x".repeat(31)], /up to 30 characters/],
    ["21 aliases", [..."abcdefghijklmnopqrstu"], /up to 20/],
  ])("rejects %s", (_, aliases, expectedMessage) => {
    expect(validateAliases(aliases, TAGS)).toMatch(expectedMessage);
  });
});

describe("describeReactivationConflict", () => {
  test("finds no conflict between a retired tag and itself", () => {
    expect(describeReactivationConflict(RETIRED_TAG, TAGS)).toBeUndefined();
  });

  test.each([
    [{ name: "hiring" }, /another tag called “hiring”/],
    [{ aliases: ["Recruiting"] }, /“recruiting” already stands for/],
  ])(
    "names the conflict with an active tag that has %j",
    (fields, expectedMessage) => {
      const tags = [{ ...LAUNCH_TAG, ...fields }];

      expect(describeReactivationConflict(RETIRED_TAG, tags)).toMatch(
        expectedMessage,
      );
    },
  );
});

test("picks the first color that no active tag has", () => {
  const tags = [
    { color: TAG_COLORS[0].color, retiredAt: null },
    { color: TAG_COLORS[1].color, retiredAt: 1 },
  ];

  expect(pickTagColor(tags)).toBe(TAG_COLORS[1].color);
});

test("groups the active tags by kind and omits empty groups", () => {
  const roleTag = { name: "Parent", kind: "role", retiredAt: null };

  expect(groupActiveTagsByKind([roleTag, ...TAGS])).toEqual([
    { title: "Projects", tags: [LAUNCH_TAG] },
    { title: "Roles", tags: [roleTag] },
  ]);
});

test("a name that would be stored empty is refused", () => {
  expect(validateTagName("\0", [])).toBe("Give the tag a name.");
});

test.each([
  ["Sprint 2", "Sprint 10"],
  ["apple", "Banana"],
  ["École", "Finance"],
])("the tag %j is ordered before %j", (firstName, secondName) => {
  expect(compareTags({ name: firstName }, { name: secondName })).toBeLessThan(
    0,
  );
});
