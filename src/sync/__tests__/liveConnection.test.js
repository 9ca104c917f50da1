import { openLiveConnection } from "../liveConnection";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function openFakeConnection(apiUrl = "https://api.example.com") {
  const sockets = [];
  function createWebSocket(url) {
    sockets.push({ url, close() {} });
    return sockets.at(-1);
  }
  const listeners = { onRevision() {}, onUnauthorized() {} };
  const connection = openLiveConnection(
    { apiUrl, createWebSocket },
    "token",
    listeners,
  );
  return { connection, sockets };
}

test.each([
  ["https://example.com/api/", "wss://example.com/api/sync/live"],
  ["http://localhost:8000", "ws://localhost:8000/sync/live"],
])("derives the WebSocket address from %s", (apiUrl, expectedUrl) => {
  expect(openFakeConnection(apiUrl).sockets[0].url).toBe(expectedUrl);
});

test.each([
  ["reconnects after a lost connection", 1006, 2],
  ["does not reconnect after its token is refused", 4401, 1],
])("%s", (_, code, expectedSocketCount) => {
  const { sockets } = openFakeConnection();

  sockets[0].onclose({ code });
  jest.runAllTimers();

  expect(sockets).toHaveLength(expectedSocketCount);
});

test("closing cancels a scheduled reconnection", () => {
  const { connection, sockets } = openFakeConnection();
  sockets[0].onclose({ code: 1006 });

  connection.close();
  jest.runAllTimers();

  expect(sockets).toHaveLength(1);
});
