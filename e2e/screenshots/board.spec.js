import {
  getTaskCard,
  longPress,
  openApp,
  openTab,
  seedTasks,
  tapButton,
} from "../support/app";
import { saveScreenshots, test } from "./support";

const TASKS = [
  {
    title: "File quarterly taxes",
    zone: 1,
    deadline: "2027-01-11T17:00",
    tagNames: ["Finance"],
    steps: [
      { text: "Sort the receipts", isDone: true },
      { text: "Check the totals", minutes: 20 },
    ],
  },
  {
    title: "Fix the checkout bug",
    zone: 1,
    deadline: "2027-01-12",
    tagNames: ["Launch"],
  },
  {
    title: "Send the investor update",
    zone: 1,
    deadline: "2027-01-15",
    tagNames: ["Finance"],
  },
  { title: "Renew the domain", zone: 1, isDone: true },
  { title: "Book the venue", zone: 1, isDone: true, isWin: true },
  { title: "Write the pricing page", zone: 2, unsorted: true },
  { title: "Reply to the office survey", zone: 3, isDone: true },
];

const OVERFULL_TASKS = [
  {
    title: "Compare the three supplier quotes line by line "
      .repeat(5)
      .slice(0, 200),
    zone: 1,
    deadline: "2027-01-08T09:30",
    note: "Ask for a discount",
    tagNames: [
      "Finance",
      "Launch",
      "Operations and procurement",
      "Hiring",
      "Home",
      "Board deck",
    ],
  },
  { title: "לשלם את חשבון החשמל לפני סוף החודש", zone: 1, tagNames: ["בית"] },
  { title: "حجز موعد مع طبيب الأسنان", zone: 1 },
  ...Array.from({ length: 240 }, (_, index) => ({
    title: `Review invoice ${index}`,
    zone: 1,
    isDone: index % 2 === 0,
  })),
];

test("empty Board @main", async ({ page, context }) => {
  await openApp(page);
  await saveScreenshots(page, "board-empty");
  await context.setOffline(true);
  await saveScreenshots(page, "board-empty-offline");
});

test("Board @main", async ({ page }) => {
  await openApp(page);
  await seedTasks(page, TASKS);
  await saveScreenshots(page, "board");
  await longPress(getTaskCard(page, "File quarterly taxes"));
  await saveScreenshots(page, "board-task-menu");
});

test("Board states", async ({ page }) => {
  await openApp(page);
  await seedTasks(page, TASKS);
  await page.getByRole("checkbox", { name: "Fix the checkout bug" }).tap();
  await tapButton(page, "3 done");
  await saveScreenshots(page, "board-done");
  await openTab(page, "Demands");
  await saveScreenshots(page, "board-zone-finished");
  await openTab(page, "Drains");
  await saveScreenshots(page, "board-zone-empty");
  await tapButton(page, "More");
  await saveScreenshots(page, "board-menu");
});

test("overfull Board @main", async ({ page }) => {
  await openApp(page);
  await seedTasks(page, OVERFULL_TASKS);
  await saveScreenshots(page, "board-overfull");
});
