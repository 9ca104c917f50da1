import {
  createTestApp,
  getStoredTask,
} from "../../../dev/testing/createTestApp";
import { seedTasks } from "../../../dev/testing/seedTasks";
import { pressUndo } from "../../../dev/testing/toasts";
import { getNextWeekStart } from "../../domain/deferral";
import { getBoardTasks, getCalendar } from "../boardStore";
import { setTaskDeferral } from "../deferralActions";
import { wrapUpWeek } from "../wrapUpActions";

let app;
let taskId;

beforeEach(async () => {
  app = await createTestApp({ currentTime: "2027-01-15T09:00" });
  [taskId] = await seedTasks(app, [{ title: "Renew passport" }]);
});

function deferToNextWeek() {
  return setTaskDeferral(app, getStoredTask(app, taskId), {
    deferredUntil: getNextWeekStart(getCalendar(app)),
  });
}

test.each([
  ["2027-01-17T23:59", 0],
  ["2027-01-18T00:00", 1],
])(
  "at %s the Board holds %i of the tasks deferred to next week",
  async (time, expectedCount) => {
    await deferToNextWeek();

    app.services.setCurrentTime(time);

    expect(getBoardTasks(app)).toHaveLength(expectedCount);
  },
);

test("Undo returns the task to the Board", async () => {
  await deferToNextWeek();

  await pressUndo(app);

  expect(getBoardTasks(app)).toHaveLength(1);
});

test("an early Wrap-Up puts next week's task on the Board without a rollover", async () => {
  await deferToNextWeek();

  await wrapUpWeek(app);

  expect(getBoardTasks(app)).toMatchObject([{ id: taskId, rolloverCount: 0 }]);
});

test("next week takes a task off the Board after an early Wrap-Up", async () => {
  await wrapUpWeek(app);

  await deferToNextWeek();

  expect(getBoardTasks(app)).toEqual([]);
});

test("next week takes a task off the Board after the open week has ended", async () => {
  app.services.setCurrentTime("2027-01-27T09:00");

  await deferToNextWeek();

  expect(getBoardTasks(app)).toEqual([]);
});
