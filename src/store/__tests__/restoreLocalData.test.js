import { randomUUID } from "node:crypto";
import {
  exportBackupText,
  restoreBackupText,
} from "../../../dev/testing/backups";
import { createTestApp } from "../../../dev/testing/createTestApp";
import { seedTasks } from "../../../dev/testing/seedTasks";
import {
  EMPTY_DRAFT,
  getCaptures,
  getDraft,
  saveCapture,
  saveDraft,
} from "../../db/captures";
import { updatePreferences } from "../preferencesStore";

const CAPTURE = {
  id: randomUUID(),
  kind: "voice",
  rawText: "buy milk",
  createdAt: 1,
};

let source;
let target;

beforeEach(async () => {
  [source, target] = [await createTestApp(), await createTestApp()];
});

const restoreSourceOnTarget = async () =>
  restoreBackupText(target, await exportBackupText(source));
const storeDraft = (app, fields) =>
  app.database.write((transaction) =>
    saveDraft(transaction, { ...EMPTY_DRAFT, ...fields }),
  );
const storeCapture = (app, fields) =>
  app.database.write((transaction) =>
    saveCapture(transaction, { ...CAPTURE, ...fields }),
  );

test("every preference is restored", async () => {
  const preferences = {
    appearance: "dark",
    weekStartsOn: 0,
    alwaysSortOnDevice: true,
    remindersEnabled: false,
  };
  await updatePreferences(source, preferences);

  await restoreSourceOnTarget();

  expect(target.stores.preferences.getState()).toEqual(preferences);
});

test("a preference set on this device stays", async () => {
  await updatePreferences(source, { alwaysSortOnDevice: false });
  await updatePreferences(target, { alwaysSortOnDevice: true });

  await restoreSourceOnTarget();

  expect(target.stores.preferences.getState().alwaysSortOnDevice).toBe(true);
});

test.each([
  ["", "buy milk"],
  ["call Sam", "call Sam\nbuy milk"],
  ["buy milk and eggs", "buy milk and eggs"],
])("the draft %j becomes %j", async (text, expectedText) => {
  await storeDraft(source, { text: "buy milk" });
  await storeDraft(target, { text, photoIds: ["photo"] });

  await restoreSourceOnTarget();

  expect(await target.database.read(getDraft)).toMatchObject({
    text: expectedText,
    photoIds: ["photo"],
  });
});

test("a failed capture returns as pending", async () => {
  await storeCapture(source, { status: "failed", error: "timeout" });

  await restoreSourceOnTarget();

  expect(await target.database.read(getCaptures)).toMatchObject([
    { ...CAPTURE, status: "pending", error: null },
  ]);
});

test("a capture that has become tasks does not return", async () => {
  await storeCapture(source);
  await seedTasks(target, [{ title: "Buy milk", sourceCaptureId: CAPTURE.id }]);

  await restoreSourceOnTarget();

  expect(await target.database.read(getCaptures)).toEqual([]);
});

test("a second restore of preferences and pending text changes nothing", async () => {
  await updatePreferences(source, { appearance: "dark" });
  await storeDraft(source, { text: "call Sam\n" });
  await storeCapture(source);
  await restoreSourceOnTarget();

  expect(await restoreSourceOnTarget()).toBe(false);
});
