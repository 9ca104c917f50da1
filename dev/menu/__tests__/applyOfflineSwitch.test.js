import { once } from "node:events";
import { createStore } from "zustand/vanilla";
import { fetchConfig } from "../../../src/api/config";
import { setUpFakeServer } from "../../fakeServer/__tests__/fakeServerClient";
import { createNodeWebSocket } from "../../testing/apiServer";
import { createTestServices } from "../../testing/createTestServices";
import { applyOfflineSwitch } from "../applyOfflineSwitch";

const { getUrl } = setUpFakeServer();

let store;
let services;

beforeEach(() => {
  store = createStore(() => ({ isOffline: false }));
  services = applyOfflineSwitch(
    createTestServices({
      apiUrl: getUrl("/").origin,
      createWebSocket: createNodeWebSocket,
    }),
    store,
  );
});

test("requests pass while online", async () => {
  expect(await fetchConfig(services.httpClient)).toEqual({
    premiumEnabled: false,
  });
});

test("requests fail as unreachable while offline", async () => {
  store.setState({ isOffline: true });

  await expect(fetchConfig(services.httpClient)).rejects.toMatchObject({
    code: "unreachable",
  });
});

test("going offline notifies network listeners", async () => {
  const isOnline = new Promise(services.network.addChangeListener);

  store.setState({ isOffline: true });

  expect(await isOnline).toBe(false);
});

test("going offline closes an open WebSocket", async () => {
  const socket = services.createWebSocket(getUrl("/sync/live"));
  await once(socket, "open");

  store.setState({ isOffline: true });

  expect(socket.readyState).toBe(socket.CLOSING);
});
