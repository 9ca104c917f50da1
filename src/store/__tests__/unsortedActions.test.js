import { createTestApp } from "../../../dev/testing/createTestApp";
import { getBoardTasks } from "../boardStore";
import { updateDraft } from "../draftActions";
import { addDraftUnsorted, sortUnsortedTasks } from "../unsortedActions";

async function addUnsorted(app, text) {
  await updateDraft(app, { text });
  return addDraftUnsorted(app);
}

test("Add unsorted keeps a starred line in Critical", async () => {
  const app = await createTestApp();

  await addUnsorted(app, "★ mend fence");

  expect(getBoardTasks(app)).toMatchObject([{ zone: 1, unsorted: false }]);
});

test("a failed Add unsorted keeps the draft", async () => {
  const app = await createTestApp();
  await app.database.read((connection) =>
    connection.execAsync("DROP TABLE weekEntries"),
  );
  jest.spyOn(console, "error").mockImplementationOnce(() => {});

  await addUnsorted(app, "buy milk");

  expect(app.stores.capture.getState().draft.text).toBe("buy milk");
});

test("Undo of sorting makes the tasks unsorted again", async () => {
  const app = await createTestApp();
  await addUnsorted(app, "scroll news");
  await sortUnsortedTasks(app);

  await app.stores.toast.getState().toast.action.onPress();

  expect(getBoardTasks(app)).toMatchObject([{ zone: 2, unsorted: true }]);
});
