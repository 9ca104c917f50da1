import { ApiError } from "../../src/api/httpClient";
import { signIn } from "../../src/store/accountActions";
import { syncNow } from "../../src/store/syncStore";
import {
  createEmail,
  createSilentWebSocket,
  startApiServer,
} from "./apiServer";
import { createTestApp, getStoredTasks } from "./createTestApp";

/**
 * Runs the real server during the calling test file. Its devices are test apps that are offline
 * except during `syncDevices`, so a test decides exactly when each one syncs.
 */
export function setUpSyncServer() {
  let server;
  beforeAll(async () => {
    server = await startApiServer();
  }, 120_000);
  afterAll(() => server?.stop());

  async function signInDevice(app, email) {
    await signIn(app, await server.createSession(email));
  }

  /** `options` are those of `createTestServices`. */
  async function createDevice(email = createEmail(), options = {}) {
    const app = await createTestApp({
      apiUrl: server.apiUrl,
      createWebSocket: createSilentWebSocket,
      ...options,
    });
    app.services.network.setIsOnline(false);
    await signInDevice(app, email);
    return app;
  }

  /** Returns `count` devices that are signed in to one new account. */
  async function createDevices(count, options) {
    const email = createEmail();
    const devices = [];
    while (devices.length < count)
      devices.push(await createDevice(email, options));
    return devices;
  }

  return { createDevice, createDevices, signInDevice };
}

/** Runs one sync on each of `apps`, in order. */
export async function syncDevices(...apps) {
  for (const app of apps) {
    app.services.network.setIsOnline(true);
    await syncNow(app);
    app.services.network.setIsOnline(false);
  }
}

export function getSyncState(app) {
  return app.stores.sync.getState();
}

/** Returns the sorted titles of the tasks on the Board, in Later and in the Bin. */
export function getTaskTitles(app) {
  return getStoredTasks(app)
    .map((task) => task.title)
    .sort();
}

const isPull = ({ method, url }) => method === "get" && url === "/sync";
const isPush = ({ method, url }) => method === "post" && url === "/sync";

/** Awaits `operation` for the next matching request or response. Returns the cancel function. */
function interceptOnce(interceptors, isMatch, operation) {
  const interceptorId = interceptors.use(async (message) => {
    if (isMatch(message)) {
      interceptors.eject(interceptorId);
      await operation();
    }
    return message;
  });
  return () => interceptors.eject(interceptorId);
}

export function throwNetworkError() {
  throw new ApiError("unreachable", "The test dropped the connection");
}

/** Awaits `operation` after the next push of `app` is built and before it is sent. */
export function interceptNextPush(app, operation) {
  const { request } = app.services.httpClient.interceptors;
  return interceptOnce(request, isPush, operation);
}

/** Lets the next push of `app` reach the server, and loses its response. */
export function dropNextPushResponse(app) {
  const { response } = app.services.httpClient.interceptors;
  return interceptOnce(
    response,
    ({ config }) => isPush(config),
    throwNetworkError,
  );
}

export function dropNextPullResponse(app) {
  const { response } = app.services.httpClient.interceptors;
  return interceptOnce(
    response,
    ({ config }) => isPull(config),
    throwNetworkError,
  );
}
