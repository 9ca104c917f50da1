import {
  createTestApp,
  restartTestApp,
} from "../../../dev/testing/createTestApp";
import { seedTasks } from "../../../dev/testing/seedTasks";
import { updatePreferences } from "../preferencesStore";
import { purchasePlan } from "../purchaseActions";
import { getRemainingUses, writeUsage } from "../usageActions";
import { wrapUpWeek } from "../wrapUpActions";

function enableLimits(app) {
  app.stores.premium.setState({ premiumEnabled: true });
  return app;
}

async function createAppWithScans(scanCount, options) {
  const app = await createTestApp(options);
  for (let index = 0; index < scanCount; index += 1)
    await app.database.write((transaction) =>
      writeUsage(app, transaction, "scan"),
    );
  return app;
}

test("nothing is limited while the flag is off", async () => {
  expect(getRemainingUses(await createAppWithScans(6), "scan")).toBe(Infinity);
});

test.each([
  [0, 5],
  [4, 1],
  [5, 0],
  [7, 0],
])("%i scans leave %i", async (scanCount, expectedCount) => {
  const app = enableLimits(await createAppWithScans(scanCount));

  expect(getRemainingUses(app, "scan")).toBe(expectedCount);
});

test("scans do not count against the 3 AI plans", async () => {
  const app = enableLimits(await createAppWithScans(5));

  expect(getRemainingUses(app, "aiPlan")).toBe(3);
});

test("an early Wrap-Up resets nothing", async () => {
  const app = enableLimits(await createAppWithScans(5));
  await seedTasks(app, [{ title: "File taxes", isDone: true }]);

  await wrapUpWeek(app);

  expect(getRemainingUses(app, "scan")).toBe(0);
});

test.each([
  ["2027-01-17T23:59", 0],
  ["2027-01-18T00:00", 5],
])(
  "after a restart at %s, Monday's 5 scans leave %i",
  async (time, expectedCount) => {
    const app = await createAppWithScans(5, {
      currentTime: "2027-01-11T00:00",
    });
    app.services.setCurrentTime(time);

    const restartedApp = enableLimits(await restartTestApp(app));

    expect(getRemainingUses(restartedApp, "scan")).toBe(expectedCount);
  },
);

test("the count resets on the user's first day of the week", async () => {
  const app = enableLimits(await createAppWithScans(5));
  await updatePreferences(app, { weekStartsOn: 0 });

  app.services.setCurrentTime("2027-01-17T00:00");

  expect(getRemainingUses(app, "scan")).toBe(5);
});

test("a purchase lifts the limit", async () => {
  const app = enableLimits(await createAppWithScans(5));

  await purchasePlan(app, "annual");

  expect(getRemainingUses(app, "scan")).toBe(Infinity);
});

test("the limit returns when the entitlement expires", async () => {
  const app = enableLimits(await createTestApp());
  await purchasePlan(app, "annual");

  app.services.setCurrentTime("2027-01-18T09:00");

  expect(getRemainingUses(app, "scan")).toBe(5);
});
