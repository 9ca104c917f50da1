// The AI routes. They select canned JSON by the same rules as server/dev/fake_provider.py.
import { Router } from "express";

import { ApiError, InvalidRequestError } from "./errors.mjs";
import { readAspectRatio } from "./jpeg.mjs";
import { consumeAspectRatio } from "./media.mjs";
import { readSampleFile, readSampleJson } from "./samples.mjs";
import { validateBody } from "./validation.mjs";

export const SAMPLE_HEADER = "X-Sample-Response";

const LATER_PAGE_ASPECT_RATIO = readAspectRatio(
  readSampleFile("weekly-page-later.jpg"),
);
const ASPECT_RATIO_TOLERANCE = 0.005;

function isLaterPage(aspectRatio) {
  return (
    Math.abs(aspectRatio - LATER_PAGE_ASPECT_RATIO) <= ASPECT_RATIO_TOLERANCE
  );
}

function sendSample(response, body) {
  response.set(SAMPLE_HEADER, "true").json(body);
}

export const aiRouter = Router();

aiRouter.post("/ai/sort", (request, response) => {
  const { text, mediaIds } = validateBody(request, "SortRequest");
  const aspectRatios = mediaIds.map(consumeAspectRatio);
  if (text?.trim()) {
    throw new ApiError(
      503,
      "ai_not_configured",
      "The fake server does not sort text",
    );
  }
  if (mediaIds.length === 0) {
    throw new InvalidRequestError("text or mediaIds must be non-empty");
  }
  const pageName = aspectRatios.some(isLaterPage)
    ? "weekly-page-later"
    : "weekly-page";
  sendSample(response, readSampleJson(pageName));
});

aiRouter.post("/ai/plan", (request, response) => {
  const { title } = validateBody(request, "PlanRequest");
  const plans = readSampleJson("plans");
  const words = title.toLowerCase().split(/\s+/);
  const keyword = Object.keys(plans).find((key) => words.includes(key));
  sendSample(response, plans[keyword ?? "default"]);
});

aiRouter.post("/ai/revise", (request, response) => {
  const { steps } = validateBody(request, "ReviseRequest");
  const keptSteps = steps
    .filter((step) => !step.isDone)
    .slice(1)
    .map(({ id, text, minutes = null }) => ({ id, text, minutes }));
  sendSample(response, {
    steps: [...readSampleJson("revision").steps, ...keptSteps],
  });
});
