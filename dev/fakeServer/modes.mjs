// The switch that makes the server slow or unresponsive, or makes it reject every token.
import { Router } from "express";

import { InvalidRequestError } from "./errors.mjs";

export const MODES = ["normal", "delay", "timeout", "401"];

const DELAY_MS = Number(process.env.FAKE_DELAY_MS || 3000);

let currentMode;

export const getMode = () => currentMode;

export function setMode(mode) {
  if (!MODES.includes(mode)) {
    throw new InvalidRequestError(
      `mode=${mode} is not one of ${MODES.join(", ")}`,
    );
  }
  currentMode = mode;
}

/** Middleware that delays a request in mode "delay" and never answers in mode "timeout". */
export function applyModeLatency(request, response, next) {
  if (currentMode === "delay") {
    setTimeout(next, DELAY_MS);
  } else if (currentMode !== "timeout") {
    next();
  }
}

export const modeRouter = Router();

modeRouter.post("/mode/:mode", (request, response) => {
  setMode(request.params.mode);
  response.json({ mode: currentMode });
});
