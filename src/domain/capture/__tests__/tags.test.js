import { getItems } from "./support";

const tags = [
  { name: "Launch", aliases: ["gtm"] },
  { name: "Home Office" },
  { name: "IT" },
  { name: "工作" },
  { name: "Thesis", retiredAt: 1 },
];

test.each([
  ["plan the LAUNCH party", ["Launch"]],
  ["draft GTM budget", ["Launch"]],
  ["gtm:\ndraft budget", ["Launch"]],
  ["order desk +HomeOffice", ["Home Office"]],
  ["order desk +Move #gtm", ["Move", "Launch"]],
  ["call IT", ["IT"]],
  ["写工作报告", ["工作"]],
  ["fix launcher", []],
  ["print it", []],
  ["post in #general", []],
  ["edit thesis", []],
  ["Thesis:\nedit intro", []],
])("tags %j with %j", (text, tagNames) => {
  expect(getItems(text, { tags })).toMatchObject([{ tagNames }]);
});

test("proposes one spelling for a new tag", () => {
  const items = getItems("Garden:\nweed beds\n\nbuy seeds #garden");

  expect(items.map(({ tagNames }) => tagNames)).toEqual([
    ["Garden"],
    ["Garden"],
  ]);
});
