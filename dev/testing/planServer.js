import { once } from "node:events";
import express from "express";

/**
 * Serves /ai/plan and /ai/revise on loopback during the calling test file. A test assigns
 * `handleRequest(response)`. No answer is validated, so the app's own checks are what is tested.
 */
export function setUpPlanServer() {
  const planServer = { apiUrl: null, requestBodies: [], handleRequest: null };
  let httpServer;

  beforeAll(async () => {
    httpServer = express()
      .post(["/ai/plan", "/ai/revise"], express.json(), (request, response) => {
        planServer.requestBodies.push(request.body);
        planServer.handleRequest(response);
      })
      .listen(0, "127.0.0.1");
    await once(httpServer, "listening");
    planServer.apiUrl = `http://127.0.0.1:${httpServer.address().port}`;
  });

  beforeEach(() => {
    planServer.requestBodies = [];
  });

  afterAll(() => {
    httpServer.close();
    httpServer.closeAllConnections();
  });

  return planServer;
}
