import { API_URL } from "./support/addresses";
import { getButton, tapButton } from "./support/app";
import { expect, test } from "./support/fixtures";
import { queueProviderResponse } from "./support/provider";
import { getField, getSteps, openNewTask } from "./support/taskDetail";

const TASK = { title: "Prepare the meeting" };
const STEPS = ["Agenda", "Slides"];
const PLANNED_TASK = { ...TASK, steps: STEPS };
const PLAN = { steps: [{ text: "Rebook" }] };
const CHANGE = "meeting moved";

function failAiRequests(page, status, error) {
  return page.route(`${API_URL}/ai/*`, (route) =>
    route.fulfill({ status, json: { error, message: error } }),
  );
}

const FAILURES = [
  {
    name: "offline",
    causeFailure: (page) => page.context().setOffline(true),
    expectedMessage: "You’re offline",
  },
  {
    name: "timeout",
    causeFailure: (page) => failAiRequests(page, 504, "ai_timeout"),
    expectedMessage: "took too long",
  },
  {
    name: "no provider",
    causeFailure: (page) => failAiRequests(page, 503, "ai_not_configured"),
    expectedMessage: "aren’t switched on",
  },
  {
    name: "invalid output",
    causeFailure: () =>
      Promise.all([
        queueProviderResponse("Sure!"),
        queueProviderResponse("Sure!"),
      ]),
    expectedMessage: "didn’t make sense",
  },
  {
    name: "rate limit",
    causeFailure: () =>
      queueProviderResponse("Too many requests", { status: 429 }),
    expectedMessage: "is busy",
  },
];

async function submitChange(page) {
  await tapButton(page, "Something changed");
  await getField(page, "What changed?").fill(CHANGE);
  await tapButton(page, "Revise plan");
}

for (const { name, causeFailure, expectedMessage } of FAILURES) {
  test(`${name}: a revision keeps the plan and the typed text`, async ({
    page,
  }) => {
    await openNewTask(page, PLANNED_TASK);
    await causeFailure(page);

    await submitChange(page);

    await expect(page.getByRole("alert")).toContainText(expectedMessage);
    await expect(getField(page, "What changed?")).toHaveValue(CHANGE);
    await tapButton(page, "Plan it myself");
    await expect(getSteps(page)).toHaveText(STEPS);
  });

  test(`${name}: Generate plan leads to manual steps`, async ({ page }) => {
    await openNewTask(page, TASK);
    await causeFailure(page);

    await tapButton(page, "Generate plan");

    await expect(page.getByRole("alert")).toContainText(expectedMessage);
    await tapButton(page, "Plan it myself");
    await expect(getField(page, "Add step")).toBeFocused();
  });
}

test("Try again repeats a failed request", async ({ page }) => {
  await openNewTask(page, TASK);
  await queueProviderResponse("Too many requests", { status: 429 });
  await queueProviderResponse(PLAN);

  await tapButton(page, "Generate plan");
  await tapButton(page, "Try again");

  await expect(getSteps(page)).toHaveText(["Rebook"]);
});

test("Cancel aborts the request without an error", async ({ page }) => {
  await openNewTask(page, TASK);
  await queueProviderResponse(PLAN, { delaySeconds: 20 });
  const requestEvent = page.waitForRequest(`${API_URL}/ai/plan`);
  await tapButton(page, "Generate plan");
  const request = await requestEvent;

  await tapButton(page, "Cancel");

  await expect
    .poll(() => request.failure()?.errorText)
    .toBe("net::ERR_ABORTED");
  await expect(getButton(page, "Generate plan")).toBeVisible();
});

test("a rejected revision keeps the plan, and the text for the next attempt", async ({
  page,
}) => {
  await openNewTask(page, PLANNED_TASK);
  await queueProviderResponse(PLAN);
  await submitChange(page);

  await tapButton(page, "Reject");
  await tapButton(page, "Close");

  await expect(getSteps(page)).toHaveText(STEPS);
  await tapButton(page, "Something changed");
  await expect(getField(page, "What changed?")).toHaveValue(CHANGE);
});
