import fc from "fast-check";
import { exportBackupText } from "../../../dev/testing/backups";
import { createTestApp } from "../../../dev/testing/createTestApp";
import { parseBackup } from "../../domain/backup/parseBackup";
import { getBoardTasks } from "../boardStore";
import { updateDraft, validateDraft } from "../draftActions";
import { setTaskDone } from "../taskActions";
import { addDraftUnsorted } from "../unsortedActions";
import { wrapUpWeek } from "../wrapUpActions";

const lineArbitrary = fc
  .tuple(
    fc.constantFrom("", "  - ", "# ", "[x] ", "★ "),
    fc.oneof(
      fc.string({ unit: "binary" }),
      fc.constantFrom(
        "pay rent",
        "\0",
        "\ud83d",
        "\u200b",
        "ß".repeat(200),
        "😀".repeat(101),
        "ﷺ".repeat(30),
        "word ".repeat(2100),
      ),
    ),
    fc.constantFrom(
      "",
      ":",
      ` #${"t".repeat(31)}`,
      " every 31st",
      " by 30 Feb",
      " tomorrow 24:00",
      " due 0000-01-01",
    ),
  )
  .map((parts) => parts.join(""));

// The backup's schemas are at least as strict as the server's.
test("whatever is captured, repeated and wrapped up can be backed up and synced", async () => {
  const linesArbitrary = fc.array(lineArbitrary, {
    minLength: 3,
    maxLength: 8,
  });

  const property = fc.asyncProperty(linesArbitrary, async (lines) => {
    const app = await createTestApp();
    await updateDraft(app, { text: lines.join("\n") });
    fc.pre(validateDraft(app) === null);

    const isAdded = await addDraftUnsorted(app);
    for (const task of getBoardTasks(app))
      await setTaskDone(app, task.id, true);
    await wrapUpWeek(app);

    expect(isAdded).toBe(true);
    expect(parseBackup(await exportBackupText(app)).invalidPaths).toEqual([]);
  });

  await fc.assert(property, {
    seed: 20270111,
    numRuns: 50,
    endOnFailure: true,
  });
});
