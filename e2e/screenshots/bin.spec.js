import { DEFAULT_TIME, openApp, seedTasks, tapButton } from "../support/app";
import { swipeRow } from "../support/swipeRow";
import { saveScreenshots, test } from "./support";

const DAY_MS = 86_400_000;

const getPastTime = (dayCount) => Date.parse(DEFAULT_TIME) - dayCount * DAY_MS;

const TASKS = [
  {
    title: "Print the flyers",
    zone: 3,
    tagNames: ["Launch"],
    deletedAt: getPastTime(0),
  },
  {
    title: "Plan the team offsite",
    steps: ["Pick dates", "Ask for quotes"],
    deletedAt: getPastTime(3),
  },
  {
    title: "Sort the old bookmarks",
    zone: 4,
    isDone: true,
    deletedAt: getPastTime(6),
  },
];

test("Bin @main", async ({ page }) => {
  await openApp(page, { path: "/bin" });
  await seedTasks(page, TASKS);
  await saveScreenshots(page, "bin");
});

test("Bin states", async ({ page }) => {
  await openApp(page, { path: "/bin" });
  await saveScreenshots(page, "bin-empty");
  await seedTasks(page, TASKS);
  await swipeRow(page.getByTestId("bin-card").first());
  await saveScreenshots(page, "bin-swiped");
  await tapButton(page, "Delete now: Plan the team offsite");
  await saveScreenshots(page, "bin-confirm");
});

test("overfull Bin", async ({ page }) => {
  await openApp(page, { path: "/bin" });
  await seedTasks(
    page,
    Array(200).fill({
      title: "Compare the three supplier quotes line by line ".repeat(4),
      tagNames: ["Finance", "Launch", "Operations and procurement", "Hiring"],
      deletedAt: getPastTime(7),
    }),
  );
  await tapButton(page, "Empty the Bin");
  await saveScreenshots(page, "bin-overfull");
});
