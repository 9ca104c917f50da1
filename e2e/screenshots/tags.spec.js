import { openApp, seedTasks, tapButton } from "../support/app";
import { saveScreenshots, test } from "./support";

const LONG_NAME = "Operations and procurement, EU";

const TASKS = [
  {
    title: "Fix the checkout bug",
    zone: 1,
    deadline: "2027-01-12",
    delegatedTo: "Sam",
    tagNames: ["Launch"],
  },
  { title: "Write the pricing page", tagNames: ["Launch"] },
  {
    title: "Record the demo video",
    deadline: "2027-01-21",
    tagNames: ["Launch"],
    steps: [{ text: "Write the script", isDone: true }, "Film it", "Edit it"],
  },
  { title: "Book the venue", isDone: true, tagNames: ["Launch"] },
  { title: "File quarterly taxes", zone: 1, tagNames: ["Finance", "Home"] },
];

const tapTag = (page, name) =>
  page.getByRole("button", { name: new RegExp(`^${name}`) }).tap();

test("filtered Board @main", async ({ page }) => {
  await openApp(page);
  await seedTasks(page, TASKS);
  await tapButton(page, "Filter by tag: All");
  await saveScreenshots(page, "filter-sheet");
  await tapTag(page, "Launch");
  await saveScreenshots(page, "filter");
  await tapButton(page, "Status report");
  await saveScreenshots(page, "filter-report");
});

test("filter states @main", async ({ page }) => {
  await openApp(page);
  await seedTasks(page, [{ title: "Buy milk" }]);
  await tapButton(page, "Filter by tag: All");
  await saveScreenshots(page, "filter-no-tags");
  await seedTasks(page, [
    {
      title: "Renew the lease",
      deferredUntil: "2027-06-01",
      tagNames: [LONG_NAME],
    },
  ]);
  await tapTag(page, LONG_NAME);
  await saveScreenshots(page, "filter-no-tasks");
});

test("Tags @main", async ({ page }) => {
  await openApp(page, { path: "/tags" });
  await seedTasks(page, TASKS);
  await tapButton(page, "New tag");
  await page.getByRole("textbox", { name: "Name" }).fill("Parent");
  await page.getByLabel("Also written as").fill("kids, school");
  await page.getByRole("radio", { name: "Role" }).tap();
  await saveScreenshots(page, "tags-new");
  await tapButton(page, "Create tag");
  await tapTag(page, "Home");
  await saveScreenshots(page, "tags-edit");
  await tapButton(page, "Retire");
  await saveScreenshots(page, "tags");
});

test("Tags states", async ({ page }) => {
  await openApp(page, { path: "/tags" });
  await saveScreenshots(page, "tags-empty");
  await seedTasks(page, TASKS);
  await tapTag(page, "Launch");
  await tapButton(page, "Retire");
  await seedTasks(page, [{ title: "Pick a date", tagNames: ["Launch"] }]);
  await tapButton(page, "Bring back Launch");
  await saveScreenshots(page, "tags-name-conflict");
  await page.getByLabel("Also written as").fill("finance");
  await tapButton(page, "Bring back");
  await saveScreenshots(page, "tags-errors");
  await tapButton(page, "Close");
  await saveScreenshots(page, "tags-discard");
});

test("overfull Tags", async ({ page }) => {
  await openApp(page, { path: "/tags" });
  const tagNames = Array.from(
    { length: 99 },
    (_, index) => `Operations and procurement ${index}`,
  );
  await seedTasks(page, [{ title: "Renew the lease", tagNames }]);
  await saveScreenshots(page, "tags-overfull");
});
