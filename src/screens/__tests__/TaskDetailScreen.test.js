import {
  act,
  fireEvent,
  screen,
  userEvent,
} from "@testing-library/react-native";
import {
  createTestApp,
  getStoredTask,
} from "../../../dev/testing/createTestApp";
import {
  blockDatabase,
  setDatabaseReadOnly,
} from "../../../dev/testing/databaseFaults";
import { renderApp } from "../../../dev/testing/renderApp";
import { seedTasks } from "../../../dev/testing/seedTasks";
import * as stepRowModule from "../../components/plan/StepRow";
import { FREE_WEEKLY_USES } from "../../domain/premium";
import { updateStep } from "../../store/stepActions";
import { setTaskTags } from "../../store/taskTagActions";
import { writeUsage } from "../../store/usageActions";

let app;
let taskId;

const pressButton = (name) =>
  userEvent.press(screen.getByRole("button", { name }));
const getSteps = () => getStoredTask(app, taskId).steps;
const waitForWrites = () => act(() => app.database.read(() => {}));

async function openTask(fields) {
  app = await createTestApp();
  [taskId] = await seedTasks(app, [{ title: "Report", zone: 1, ...fields }]);
  await renderApp(app);
  await pressButton(/^Report/);
}

async function exhaustFreePlans() {
  await app.database.write(async (transaction) => {
    for (let index = 0; index < FREE_WEEKLY_USES.aiPlan; index += 1)
      await writeUsage(app, transaction, "aiPlan");
  });
  app.stores.premium.setState({ premiumEnabled: true });
}

test.each([
  ["the Return key", (input) => fireEvent(input, "submitEditing")],
  ["entering the background", () => app.services.lifecycle.enterBackground()],
])("%s adds the typed step", async (name, triggerSave) => {
  await openTask();
  const input = screen.getByLabelText("Add step");
  fireEvent.changeText(input, "Draft");

  await act(async () => triggerSave(input));
  await waitForWrites();

  expect(getSteps()).toMatchObject([{ text: "Draft" }]);
});

test("ticking a step renders no other step", async () => {
  const rowSpy = jest.spyOn(stepRowModule, "StepRow");
  await openTask({ steps: ["Draft", "Send"] });
  rowSpy.mockClear();

  await userEvent.press(screen.getByRole("checkbox", { name: "Draft" }));
  await screen.findByText("1 of 2");

  const renderedTexts = rowSpy.mock.calls.map(([props]) => props.step.text);
  expect(new Set(renderedTexts)).toEqual(new Set(["Draft"]));
});

describe.each([
  ["a step", "Draft"],
  ["the task", /^Task,/],
])("the checkbox of %s", (_, name) => {
  const getCheckbox = () => screen.getByRole("checkbox", { name });

  test("is checked before the commit", async () => {
    await openTask({ steps: ["Draft"] });
    const unblockDatabase = blockDatabase(app);

    await userEvent.press(getCheckbox());

    expect(getCheckbox()).toBeChecked();
    await act(unblockDatabase);
  });

  test("is unchecked again after a failed write", async () => {
    await openTask({ steps: ["Draft"] });
    await setDatabaseReadOnly(app, true);
    jest.spyOn(console, "error").mockImplementationOnce(() => {});

    await userEvent.press(getCheckbox());
    await screen.findByText(/Couldn’t save/);

    expect(getCheckbox()).not.toBeChecked();
  });
});

test("saving an estimate keeps step text that was synced while the sheet was open", async () => {
  await openTask({ steps: ["Draft"] });
  await pressButton("Edit Draft");
  await act(() => updateStep(app, getSteps()[0].id, { text: "Synced" }));

  await pressButton("15 min");
  await pressButton("Save");
  await waitForWrites();

  expect(getSteps()).toMatchObject([{ text: "Synced", minutes: 15 }]);
});

test("choosing tags keeps a tag that was synced while the sheet was open", async () => {
  await openTask({ tagNames: ["Home"] });
  await pressButton("Tags, Home");
  await act(() => setTaskTags(app, taskId, ["Home", "Launch"]));

  await userEvent.press(screen.getByRole("checkbox", { name: "Home" }));
  await pressButton("Done");

  expect(
    await screen.findByRole("button", { name: "Tags, Launch" }),
  ).toBeOnTheScreen();
});

test.each([
  ["Generate plan", []],
  ["Something changed", ["Draft"]],
])("%s opens the Paywall when no free plan is left", async (label, steps) => {
  await openTask({ steps });
  await act(exhaustFreePlans);

  await pressButton(label);

  expect(await screen.findByText("Quadrille Premium")).toBeOnTheScreen();
});
