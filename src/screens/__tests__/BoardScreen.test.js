import { act, screen, userEvent } from "@testing-library/react-native";
import {
  createTestApp,
  getStoredTags,
  restartTestApp,
} from "../../../dev/testing/createTestApp";
import { setDatabaseReadOnly } from "../../../dev/testing/databaseFaults";
import { renderApp } from "../../../dev/testing/renderApp";
import { seedTasks } from "../../../dev/testing/seedTasks";
import * as taskSummaryModule from "../../components/task/TaskSummary";
import { saveActiveTag } from "../../store/tagActions";

async function renderBoard(tasks) {
  const seededApp = await createTestApp();
  await seedTasks(seededApp, tasks);
  const app = await restartTestApp(seededApp);
  await renderApp(app);
  return app;
}

const getRenderedTitles = (summarySpy) =>
  new Set(summarySpy.mock.calls.map(([props]) => props.task.title));

test("counts a completed task in its zone's tile", async () => {
  await renderBoard([
    { title: "Pay rent", zone: 1 },
    { title: "File taxes", zone: 1 },
  ]);

  await userEvent.press(screen.getByRole("checkbox", { name: "Pay rent" }));

  expect(
    await screen.findByRole("tab", { name: "Critical, 1 of 2 done" }),
  ).toBeOnTheScreen();
});

test("completing a task renders no other card", async () => {
  const summarySpy = jest.spyOn(taskSummaryModule, "TaskSummary");
  await renderBoard([
    { title: "Pay rent", zone: 1 },
    { title: "File taxes", zone: 1 },
    { title: "Learn Spanish", zone: 2 },
  ]);
  summarySpy.mockClear();

  await userEvent.press(screen.getByRole("checkbox", { name: "Pay rent" }));
  await screen.findByRole("button", { name: "1 done" });

  expect(getRenderedTitles(summarySpy)).toEqual(new Set(["Pay rent"]));
});

test("renaming a tag renders only the cards that have it", async () => {
  const summarySpy = jest.spyOn(taskSummaryModule, "TaskSummary");
  const app = await renderBoard([
    { title: "Pay rent", zone: 1, tagNames: ["Home"] },
    { title: "File taxes", zone: 1, tagNames: ["Work"] },
  ]);
  const [homeTag] = getStoredTags(app);
  summarySpy.mockClear();

  await act(() => saveActiveTag(app, { id: homeTag.id, name: "Flat" }));

  expect(getRenderedTitles(summarySpy)).toEqual(new Set(["Pay rent"]));
});

test("a task whose completion cannot be saved stays open", async () => {
  const app = await renderBoard([{ title: "Pay rent", zone: 1 }]);
  await setDatabaseReadOnly(app, true);
  jest.spyOn(console, "error").mockImplementationOnce(() => {});

  await userEvent.press(screen.getByRole("checkbox", { name: "Pay rent" }));
  await screen.findByText(/Couldn’t save/);

  expect(screen.getByRole("checkbox", { name: "Pay rent" })).not.toBeChecked();
});

test("opens on the first zone that has an open task", async () => {
  await renderBoard([
    { title: "Pay rent", zone: 1, isDone: true },
    { title: "Buy milk", zone: 3 },
  ]);

  expect(screen.getByRole("tab", { name: /^Demands/ })).toBeSelected();
});

test("Android's back button closes the open sheet", async () => {
  const app = await renderBoard([]);
  await userEvent.press(screen.getByRole("button", { name: "More" }));

  act(() => app.services.lifecycle.pressBackButton());

  expect(
    screen.queryByRole("button", { name: "Analytics" }),
  ).not.toBeOnTheScreen();
});

test("opening a sheet dismisses the toast", async () => {
  await renderBoard([{ title: "Pay rent", zone: 1 }]);
  await userEvent.press(screen.getByRole("checkbox", { name: "Pay rent" }));
  await screen.findByRole("button", { name: "Undo" });

  await userEvent.press(screen.getByRole("button", { name: "More" }));

  expect(screen.queryByRole("button", { name: "Undo" })).not.toBeOnTheScreen();
});
