import { createServer } from "node:http";

import cors from "cors";
import express from "express";

import { aiRouter, SAMPLE_HEADER } from "./ai.mjs";
import { authRouter } from "./auth.mjs";
import { ApiError, sendError } from "./errors.mjs";
import { attachLiveUpdates } from "./live.mjs";
import { mediaRouter } from "./media.mjs";
import { applyModeLatency, modeRouter } from "./modes.mjs";
import { syncRouter } from "./sync.mjs";

const PREVIEW_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

export function createFakeServer() {
  const app = express();
  app.use(cors({ origin: PREVIEW_ORIGIN, exposedHeaders: [SAMPLE_HEADER] }));
  app.use(modeRouter, applyModeLatency, express.json({ limit: "8mb" }));

  app.get("/health", (request, response) => response.json({ status: "ok" }));
  app.get("/config", (request, response) =>
    response.json({ premiumEnabled: process.env.PREMIUM_ENABLED === "true" }),
  );
  app.use(aiRouter, mediaRouter, authRouter, syncRouter);
  app.use(() => {
    throw new ApiError(404, "not_found", "Not Found");
  });
  app.use(sendError);

  const server = createServer(app);
  attachLiveUpdates(server);
  return server;
}
