import {
  createTestApp,
  getStoredTask,
} from "../../../dev/testing/createTestApp";
import { seedTasks } from "../../../dev/testing/seedTasks";
import { pressUndo } from "../../../dev/testing/toasts";
import { addSteps, deleteStep, moveStep, updateStep } from "../stepActions";

let app;
let taskId;

beforeEach(async () => {
  app = await createTestApp();
  [taskId] = await seedTasks(app, [
    { title: "Report", steps: ["A", "B", "C"] },
  ]);
});

const getSteps = () => getStoredTask(app, taskId).steps;
const getStepTexts = () => getSteps().map((step) => step.text);

test("steps added concurrently keep their sequence", async () => {
  await Promise.all(
    ["D", "E", "F"].map((text) => addSteps(app, taskId, [{ text }])),
  );

  expect(getStepTexts()).toEqual(["A", "B", "C", "D", "E", "F"]);
});

test.each([
  [0, 2, ["B", "C", "A"]],
  [2, 0, ["C", "A", "B"]],
])(
  "moves the step at index %p to index %p",
  async (fromIndex, toIndex, expectedTexts) => {
    await moveStep(app, getSteps()[fromIndex], toIndex);

    expect(getStepTexts()).toEqual(expectedTexts);
  },
);

test("moves a step past another with the same order", async () => {
  await updateStep(app, getSteps()[1].id, { order: 0 });
  const [firstStep] = getSteps();

  await moveStep(app, firstStep, 1);

  expect(getSteps()[1].id).toBe(firstStep.id);
});

test("a move does not write a step that keeps its index", async () => {
  const [firstStep, secondStep] = getSteps();

  await moveStep(app, secondStep, 2);

  expect(getSteps()[0]).toEqual(firstStep);
});

test("Undo returns a deleted step to its index", async () => {
  await deleteStep(app, getSteps()[1].id);

  await pressUndo(app);

  expect(getStepTexts()).toEqual(["A", "B", "C"]);
});
