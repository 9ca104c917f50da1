import { createTestApp } from "../../../dev/testing/createTestApp";
import { seedTasks } from "../../../dev/testing/seedTasks";
import { getToast } from "../../../dev/testing/toasts";
import { shareClosedWeekWins, shareOpenWeekWins } from "../winsActions";
import { wrapUpWeek } from "../wrapUpActions";

const TASKS = [
  { title: "Buy <milk> & *eggs*", zone: 3, isDone: true },
  {
    title: "File taxes",
    zone: 1,
    isDone: true,
    tagNames: ["Home", "Finance"],
    note: "Private",
  },
  { title: "Renew the domain", zone: 1, isDone: true },
  { title: "Still open", zone: 2 },
  {
    title: "In the Bin",
    zone: 4,
    isDone: true,
    deletedAt: Date.parse("2027-01-11"),
  },
];

const EXPECTED_TEXT = `My wins: 11 – 17 January
3 things done

Critical & Immediate
✓ File taxes (Finance, Home)
✓ Renew the domain

Distractions & Demands
✓ Buy <milk> & *eggs*`;

let app;

beforeEach(async () => {
  app = await createTestApp();
});

test("shares the open week's done tasks by zone", async () => {
  await seedTasks(app, TASKS);

  await shareOpenWeekWins(app);

  expect(app.services.textSharing.sharedTexts).toEqual([EXPECTED_TEXT]);
});

test("shares a closed week without the tasks done since", async () => {
  await seedTasks(app, TASKS);
  const week = await wrapUpWeek(app);
  await seedTasks(app, [{ title: "Done later", isDone: true }]);

  await shareClosedWeekWins(app, week.id);

  expect(app.services.textSharing.sharedTexts).toEqual([EXPECTED_TEXT]);
});

test("shows a message instead of sharing a week without wins", async () => {
  await shareOpenWeekWins(app);

  expect(app.services.textSharing.sharedTexts).toEqual([]);
  expect(getToast(app).message).toMatch("No wins");
});

test("shows a message when the share sheet fails", async () => {
  await seedTasks(app, TASKS);
  app.services.textSharing.shareText = () =>
    Promise.reject(new Error("injected failure"));
  jest.spyOn(console, "error").mockImplementationOnce(() => {});

  await shareOpenWeekWins(app);

  expect(getToast(app).message).toMatch("Couldn’t share");
});
