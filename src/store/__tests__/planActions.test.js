import fc from "fast-check";
import {
  createTestApp,
  getStoredTask,
} from "../../../dev/testing/createTestApp";
import { seedTasks } from "../../../dev/testing/seedTasks";
import { setUpStubServer } from "../../../dev/testing/stubServer";
import { pressUndo } from "../../../dev/testing/toasts";
import { MAX_STEPS_PER_TASK } from "../../domain/limits";
import { acceptRevision, generatePlan, requestRevision } from "../planActions";
import { addSteps, setStepDone } from "../stepActions";

const server = setUpStubServer(["/ai/plan", "/ai/revise"]);
let app;
let taskId;

async function seedTask(steps) {
  [taskId] = await seedTasks(app, [
    { title: "Report", note: "Private note", deadline: "2027-01-15", steps },
  ]);
}

beforeEach(async () => {
  app = await createTestApp({ apiUrl: server.apiUrl });
  await seedTask([{ text: "Outline", isDone: true }, "Draft"]);
});

const getSteps = () => getStoredTask(app, taskId).steps;
const getStepTexts = () => getSteps().map((step) => step.text);
const getDoneSteps = () => getSteps().filter((step) => step.isDone);
const getUsageCount = () => app.stores.premium.getState().usages.length;

/** Answers with `steps` after `concurrentAction`, which runs while the request is pending. */
function respondWithSteps(steps, concurrentAction = () => {}) {
  server.handleRequest = async (response) => {
    await concurrentAction();
    response.json({ steps });
  };
}

async function reviseAndAccept(signal) {
  const revision = await requestRevision(app, taskId, "meeting moved", signal);
  await acceptRevision(app, taskId, revision);
}

describe("generatePlan", () => {
  test("leaves the user's step records untouched", async () => {
    const userSteps = getSteps();
    respondWithSteps([
      { text: "draft", minutes: 5 },
      { text: "Send", minutes: 5 },
    ]);

    await generatePlan(app, taskId);

    expect(getSteps()).toMatchObject([
      ...userSteps,
      { text: "Send", minutes: 5, origin: "ai" },
    ]);
  });

  test("appends after a step added during the request", async () => {
    respondWithSteps([{ text: "Send" }], () =>
      addSteps(app, taskId, [{ text: "Review" }]),
    );

    await generatePlan(app, taskId);

    expect(getStepTexts()).toEqual(["Outline", "Draft", "Review", "Send"]);
  });

  test("Undo removes only the generated steps that are still open", async () => {
    respondWithSteps([{ text: "Review" }, { text: "Send" }]);
    await generatePlan(app, taskId);
    await setStepDone(app, getSteps()[2].id, true);

    await pressUndo(app);

    expect(getStepTexts()).toEqual(["Outline", "Draft", "Review"]);
  });

  test("counts no use when nothing is added", async () => {
    respondWithSteps([{ text: "Draft" }]);

    await generatePlan(app, taskId);

    expect(getUsageCount()).toBe(0);
  });

  test("sends no request for a full plan", async () => {
    await seedTask(Array(MAX_STEPS_PER_TASK).fill("Step"));

    await expect(generatePlan(app, taskId)).rejects.toMatchObject({
      code: "plan_full",
    });
    expect(server.requestBodies).toEqual([]);
  });
});

describe("acceptRevision", () => {
  test("replaces the open steps", async () => {
    respondWithSteps([{ text: "Call Sam" }, { text: "Send" }]);

    await reviseAndAccept();

    expect(getStepTexts()).toEqual(["Outline", "Call Sam", "Send"]);
  });

  test("keeps a step ticked after the preview", async () => {
    respondWithSteps([{ text: "Send" }]);
    const revision = await requestRevision(app, taskId, "meeting moved");
    await setStepDone(app, getSteps()[1].id, true);

    await acceptRevision(app, taskId, revision);

    expect(getStepTexts()).toEqual(["Outline", "Draft", "Send"]);
  });
});

describe.each([
  ["a plan", (signal) => generatePlan(app, taskId, signal)],
  ["a revision", reviseAndAccept],
])("requesting %s", (name, applyResponse) => {
  async function expectFailureWithoutChanges(code, signal) {
    const task = getStoredTask(app, taskId);

    await expect(applyResponse(signal)).rejects.toMatchObject({ code });

    expect(getStoredTask(app, taskId)).toBe(task);
    expect(getUsageCount()).toBe(0);
  }

  test("does not send the parked note", async () => {
    respondWithSteps([{ text: "Send" }]);

    await applyResponse();

    expect(server.requestBodies).toMatchObject([
      { title: "Report", deadline: "2027-01-15" },
    ]);
    expect(JSON.stringify(server.requestBodies)).not.toMatch("Private note");
  });

  test("counts one use on success", async () => {
    respondWithSteps([{ text: "Send" }]);

    await applyResponse();

    expect(getUsageCount()).toBe(1);
  });

  test.each([
    [503, "ai_not_configured"],
    [504, "ai_timeout"],
    [502, "ai_invalid_output"],
    [422, "ai_refused"],
    [502, "ai_unavailable"],
    [429, "rate_limited"],
  ])("changes nothing after %p %s", async (status, code) => {
    server.handleRequest = (response) =>
      response.status(status).json({ error: code });

    await expectFailureWithoutChanges(code);
  });

  test("changes nothing while offline", async () => {
    app.services.network.setIsOnline(false);

    await expectFailureWithoutChanges("offline");
  });

  test("changes nothing after a dropped connection", async () => {
    server.handleRequest = (response) => response.destroy();

    await expectFailureWithoutChanges("unreachable");
  });

  test("changes nothing after a timeout", async () => {
    app.services.httpClient.defaults.timeout = 200;
    server.handleRequest = () => {};

    await expectFailureWithoutChanges("timeout");
  });

  test("changes nothing after cancellation", async () => {
    const controller = new AbortController();
    respondWithSteps([{ text: "Send" }], () => controller.abort());

    await expectFailureWithoutChanges("cancelled", controller.signal);
  });

  test("no response changes a step that is done or is ticked during the request", async () => {
    const text = fc.constantFrom(
      "Outline",
      "outline",
      "Draft",
      "Review",
      "Send",
    );
    const minutes = fc.option(fc.integer({ min: 1, max: 90 }));
    const step = fc.record({
      text,
      minutes,
      isDone: fc.boolean(),
      order: fc.nat(10),
    });
    const proposal = fc.record({
      text,
      minutes,
      isDone: fc.boolean(),
      stepIndex: fc.nat(10),
    });

    const property = fc.asyncProperty(
      fc.array(step, { minLength: 1, maxLength: 8 }),
      fc.array(proposal),
      fc.nat(10),
      async (steps, proposals, tickedIndex) => {
        await seedTask(steps);
        const stepIds = getSteps().map(({ id }) => id);
        let expectedDoneSteps;
        respondWithSteps(
          proposals.map(({ stepIndex, ...fields }) => ({
            ...fields,
            id: stepIds[stepIndex],
          })),
          async () => {
            if (stepIds[tickedIndex])
              await setStepDone(app, stepIds[tickedIndex], true);
            expectedDoneSteps = getDoneSteps();
          },
        );

        await applyResponse();

        expect(getDoneSteps()).toEqual(expectedDoneSteps);
      },
    );

    await fc.assert(property, { seed: 1 });
  });
});
