import { once } from "node:events";
import express from "express";

/**
 * Serves `paths` on loopback during the calling test file. A test assigns
 * `handleRequest(response)`. No response is validated, so the app's own checks are what is tested.
 */
export function setUpStubServer(paths) {
  const stubServer = { apiUrl: null, requestBodies: [], handleRequest: null };
  let httpServer;

  beforeAll(async () => {
    httpServer = express()
      .all(paths, express.json(), (request, response) => {
        stubServer.requestBodies.push(request.body);
        stubServer.handleRequest(response);
      })
      .listen(0, "127.0.0.1");
    await once(httpServer, "listening");
    stubServer.apiUrl = `http://127.0.0.1:${httpServer.address().port}`;
  });

  beforeEach(() => {
    stubServer.requestBodies = [];
  });

  afterAll(() => {
    httpServer.close();
    httpServer.closeAllConnections();
  });

  return stubServer;
}
