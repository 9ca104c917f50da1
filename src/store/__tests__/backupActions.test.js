import fc from "fast-check";
import {
  exportBackupText,
  restoreBackupText,
} from "../../../dev/testing/backups";
import { createTestApp } from "../../../dev/testing/createTestApp";
import { recordsArbitrary } from "../../../dev/testing/recordArbitraries";
import { seedTasks } from "../../../dev/testing/seedTasks";
import { getUnpurgedRecords } from "../../db/backup";
import { saveCapture } from "../../db/captures";
import { storeRows } from "../../db/records";
import { MAX_BACKUP_BYTES } from "../../domain/backup/format";
import { exportBackup, pickBackup } from "../backupActions";
import { purgeTasks } from "../binActions";
import { purchasePlan } from "../purchaseActions";

const PROPERTY_OPTIONS = { seed: 7, numRuns: 30 };

async function exportRecords(recordsByKind) {
  const app = await createTestApp();
  await app.database.write(async (transaction) => {
    for (const [kind, records] of Object.entries(recordsByKind))
      await storeRows(
        transaction,
        kind,
        records.map((record) => ({ record, isDirty: false })),
      );
  });
  return exportBackupText(app);
}

test("a round trip preserves every field of any records", async () => {
  await fc.assert(
    fc.asyncProperty(recordsArbitrary, async (records) => {
      const app = await createTestApp();

      await restoreBackupText(app, await exportRecords(records));

      expect(await app.database.read(getUnpurgedRecords)).toEqual(records);
    }),
    PROPERTY_OPTIONS,
  );
});

test("a second restore changes nothing, whatever the device held", async () => {
  await fc.assert(
    fc.asyncProperty(
      recordsArbitrary,
      recordsArbitrary,
      async (localRecords, records) => {
        const app = await createTestApp();
        const text = await exportRecords(records);
        await restoreBackupText(app, await exportRecords(localRecords));
        await restoreBackupText(app, text);
        const expectedText = await exportBackupText(app);

        const hasChanges = await restoreBackupText(app, text);

        expect(hasChanges).toBe(false);
        expect(await exportBackupText(app)).toBe(expectedText);
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test("the file is named after the local time", async () => {
  const app = await createTestApp({ currentTime: "2027-01-11T17:05" });

  await exportBackup(app);

  expect(app.services.backupFiles.sharedFile.name).toBe(
    "quadrille-backup-2027-01-11-1705.json",
  );
});

test("the file holds no entitlement", async () => {
  const app = await createTestApp();
  const expectedText = await exportBackupText(app);

  await purchasePlan(app, "lifetime");

  expect(await exportBackupText(app)).toBe(expectedText);
});

test("the file holds no tombstone", async () => {
  const app = await createTestApp();
  const deletedAt = app.services.getCurrentTime();
  await purgeTasks(
    app,
    await seedTasks(app, [{ title: "Buy milk", deletedAt }]),
  );

  const { records } = JSON.parse(await exportBackupText(app));

  expect(records.task).toEqual([]);
});

test("the file holds only the typed text of photo captures", async () => {
  const app = await createTestApp();
  const capture = { kind: "photo", photoIds: ["photo"], createdAt: 1 };
  await app.database.write(async (transaction) => {
    await saveCapture(transaction, { ...capture, id: "a", rawText: "" });
    await saveCapture(transaction, {
      ...capture,
      id: "b",
      rawText: "buy milk",
    });
  });

  const { captures } = JSON.parse(await exportBackupText(app));

  expect(captures).toEqual([
    { id: "b", kind: "text", rawText: "buy milk", createdAt: 1 },
  ]);
});

test("a cancelled picker gives no backup", async () => {
  expect(await pickBackup(await createTestApp())).toBeNull();
});

describe("an oversized file", () => {
  async function pickOversizedFile() {
    const file = {
      byteCount: MAX_BACKUP_BYTES + 1,
      readText: jest.fn(),
      deleteCopy: jest.fn(),
    };
    const app = await createTestApp({
      backupFiles: { pickFile: async () => file },
    });
    await expect(pickBackup(app)).rejects.toMatchObject({ code: "too_large" });
    return file;
  }

  test("is rejected without being read", async () => {
    expect((await pickOversizedFile()).readText).not.toHaveBeenCalled();
  });

  test("leaves no temporary copy", async () => {
    expect((await pickOversizedFile()).deleteCopy).toHaveBeenCalled();
  });
});
