import { act, renderHook } from "@testing-library/react-native";
import {
  createTestApp,
  getStoredTask,
  restartTestApp,
} from "../../../dev/testing/createTestApp";
import { setDatabaseReadOnly } from "../../../dev/testing/databaseFaults";
import { seedTasks } from "../../../dev/testing/seedTasks";
import { validateTitle } from "../../domain/taskValidation";
import { updateTask } from "../../store/taskActions";
import { AppContext } from "../useApp";
import { useAutosavedField } from "../useAutosavedField";
import { useTask } from "../useTasks";

const TOO_LONG_TITLE = "y".repeat(201);

let app;
let taskId;
let hook;

const runAndSettle = (action) =>
  act(async () => {
    await action();
    await app.database.read(() => {});
  });

async function renderField() {
  hook = renderHook(
    () => useAutosavedField(useTask(taskId), "title", validateTitle),
    {
      wrapper: ({ children }) => (
        <AppContext value={app}>{children}</AppContext>
      ),
    },
  );
  await runAndSettle(() => {});
}

async function unmountField() {
  hook.unmount();
  await runAndSettle(() => {});
}

const getInput = () => hook.result.current.inputProps;
const getStoredTitle = () => getStoredTask(app, taskId).title;
const typeText = (text) => runAndSettle(() => getInput().onChangeText(text));
const blurField = () => runAndSettle(() => getInput().onBlur());
const pauseTyping = () => runAndSettle(() => jest.advanceTimersByTime(1000));
const enterBackground = () =>
  runAndSettle(() => app.services.lifecycle.enterBackground());
const receiveChanges = (changes) =>
  runAndSettle(() => updateTask(app, taskId, changes));

beforeEach(async () => {
  app = await createTestApp();
  [taskId] = await seedTasks(app, [{ title: "Report" }]);
  await renderField();
});

describe.each([
  ["a pause", pauseTyping],
  ["blur", blurField],
  ["unmount", unmountField],
  ["entering the background", enterBackground],
])("on %s", (name, triggerSave) => {
  test("saves an edit", async () => {
    await typeText("Annual report");

    await triggerSave();

    expect(getStoredTitle()).toBe("Annual report");
  });

  test("writes nothing without an edit", async () => {
    await receiveChanges({ title: "Synced title" });
    const task = getStoredTask(app, taskId);

    await triggerSave();

    expect(getStoredTask(app, taskId)).toBe(task);
  });
});

test("shows a synced value while the user is not editing", async () => {
  await receiveChanges({ title: "Synced title" });

  expect(getInput().value).toBe("Synced title");
});

test("a synced value does not replace text that is being typed", async () => {
  await typeText("Annual ");
  await pauseTyping();

  await receiveChanges({ title: "Synced title" });

  expect(getInput().value).toBe("Annual ");
});

test("a value synced after the last save appears on blur", async () => {
  await typeText("Annual report");
  await pauseTyping();
  await receiveChanges({ title: "Synced title" });

  await blurField();

  expect(getInput().value).toBe("Synced title");
});

test("saving keeps a synced change of another field", async () => {
  await typeText("Annual report");
  await receiveChanges({ note: "Synced note" });

  await blurField();

  expect(getStoredTask(app, taskId)).toMatchObject({
    title: "Annual report",
    note: "Synced note",
  });
});

test.each(["  ", TOO_LONG_TITLE])(
  "does not save invalid text (%#)",
  async (text) => {
    await typeText(text);

    await unmountField();

    expect(getStoredTitle()).toBe("Report");
  },
);

test("text over the limit returns with its error after a restart", async () => {
  await typeText(TOO_LONG_TITLE);
  await unmountField();

  app = await restartTestApp(app);
  await renderField();

  expect(getInput().value).toBe(TOO_LONG_TITLE);
  expect(hook.result.current.errorMessage).toMatch("up to 200 characters");
});

test("an edit that failed to save is saved by the next attempt", async () => {
  const errorSpy = jest.spyOn(console, "error").mockImplementation(() => {});
  await setDatabaseReadOnly(app, true);
  await typeText("Annual report");
  await blurField();
  await setDatabaseReadOnly(app, false);
  errorSpy.mockRestore();

  await unmountField();

  expect(getStoredTitle()).toBe("Annual report");
});
