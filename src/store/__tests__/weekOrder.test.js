import { loadSampleAccount } from "../../../dev/sampleAccount";
import {
  exportBackupText,
  restoreBackupText,
} from "../../../dev/testing/backups";
import {
  createTestApp,
  getStoredTask,
} from "../../../dev/testing/createTestApp";
import { seedTasks } from "../../../dev/testing/seedTasks";
import { getRecentlyArchivedTasks } from "../../db/tasks";
import { getLog } from "../../db/weeks";
import { isWeekLocked } from "../../domain/premium";
import { getCalendar } from "../boardStore";
import { updatePreferences } from "../preferencesStore";
import { readSearchResults } from "../searchActions";
import { wrapUpWeek } from "../wrapUpActions";

let app;

beforeEach(async () => {
  app = await createTestApp();
});

const getOpenWeekStart = () => getCalendar(app).openWeek.startDate;

function wrapUpOn(date) {
  app.services.setCurrentTime(`${date}T18:00`);
  return wrapUpWeek(app);
}

describe("after eight older weeks are restored onto two newer ones", () => {
  let openTaskId;

  beforeEach(async () => {
    const previousPhone = await createTestApp();
    await loadSampleAccount(previousPhone);
    [openTaskId] = await seedTasks(app, [
      { title: "Paint the fence" },
      { title: "Tune the piano", isDone: true },
    ]);
    await wrapUpOn("2027-01-17");
    await wrapUpOn("2027-01-24");
    await restoreBackupText(app, await exportBackupText(previousPhone));
  });

  test("the open week follows the latest Wrap-Up", () => {
    expect(getOpenWeekStart()).toBe("2027-01-25");
  });

  test("the next Wrap-Up adds one rollover", async () => {
    await wrapUpOn("2027-01-31");

    expect(getStoredTask(app, openTaskId).rolloverCount).toBe(3);
  });

  test("the free plan opens the four newest weeks", async () => {
    const { lastLockedWeek } = app.stores.premium.getState();
    const { weeks } = await app.database.read((connection) =>
      getLog(connection, 10),
    );

    const unlockedWeeks = weeks.filter(
      (week) => !isWeekLocked(week, lastLockedWeek),
    );

    expect(unlockedWeeks.map((week) => week.startDate)).toEqual([
      "2027-01-18",
      "2027-01-11",
      "2027-01-04",
      "2026-12-28",
    ]);
  });

  test("a re-scan is matched against the newer weeks", async () => {
    const tasks = await app.database.read((connection) =>
      getRecentlyArchivedTasks(connection, 2),
    );

    expect(tasks).toMatchObject([{ title: "Tune the piano" }]);
  });

  test("the free plan searches the newer weeks", async () => {
    const { lastLockedWeek } = app.stores.premium.getState();
    const options = { words: ["piano"], lastLockedWeek, archivedLimit: 1 };

    const results = await app.database.read((connection) =>
      readSearchResults(app, connection, options),
    );

    expect(results.archivedCount).toBe(1);
  });
});

test("Wrap-Ups return to the calendar after one under a clock that was a year ahead", async () => {
  await wrapUpOn("2028-01-16");

  await wrapUpOn("2027-01-17");
  await wrapUpOn("2027-01-24");

  expect(getOpenWeekStart()).toBe("2027-01-25");
});

test("a Wrap-Up advances after weekStartsOn moved the open week before a closed one", async () => {
  await wrapUpOn("2027-01-15");
  await wrapUpOn("2027-01-15");
  await updatePreferences(app, { weekStartsOn: 0 });

  await wrapUpOn("2027-01-23");

  expect(getOpenWeekStart()).toBe("2027-01-24");
});
