import { setUpStubServer } from "../../../dev/testing/stubServer";
import { createHttpClient } from "../httpClient";

const server = setUpStubServer(["/config"]);

function sendRequest(handleRequest, options) {
  server.handleRequest = handleRequest;
  return createHttpClient(server.apiUrl).get("/config", options);
}

afterEach(() => jest.restoreAllMocks());

test("resolves with a JSON body", async () => {
  const { data } = await sendRequest((response) =>
    response.json({ premiumEnabled: true }),
  );

  expect(data).toEqual({ premiumEnabled: true });
});

test("resolves for status 204", async () => {
  const { status } = await sendRequest((response) => response.sendStatus(204));

  expect(status).toBe(204);
});

test("rejects with the server's error code, message and Retry-After", async () => {
  const request = sendRequest((response) =>
    response
      .status(429)
      .set("Retry-After", "42")
      .json({ error: "rate_limited", message: "limit=5" }),
  );

  await expect(request).rejects.toMatchObject({
    name: "ApiError",
    code: "rate_limited",
    message: "limit=5",
    retryAfterSeconds: 42,
  });
});

test.each([
  ["a captive portal's page", 200, "<h1>Log in</h1>"],
  ["an empty body", 200, ""],
  ["a proxy's error page", 502, "<h1>Bad Gateway</h1>"],
  ["a proxy's JSON error", 401, { error: { code: 401 } }],
])("reports %s as unexpected_response", async (_, status, body) => {
  const request = sendRequest((response) => response.status(status).send(body));

  await expect(request).rejects.toMatchObject({ code: "unexpected_response" });
});

test("reports a dropped connection as unreachable", async () => {
  const request = sendRequest((response) => response.destroy());

  await expect(request).rejects.toMatchObject({ code: "unreachable" });
});

test("reports a stalled server as timeout", async () => {
  const request = sendRequest(() => {}, { timeout: 50 });

  await expect(request).rejects.toMatchObject({ code: "timeout" });
});

test("reports a network error after 30 seconds, as Android raises it, as timeout", async () => {
  const clock = jest.spyOn(performance, "now").mockReturnValue(0);

  const request = sendRequest((response) => {
    clock.mockReturnValue(30_000);
    response.destroy();
  });

  await expect(request).rejects.toMatchObject({ code: "timeout" });
});

test("reports an aborted request as cancelled", async () => {
  const controller = new AbortController();

  const request = sendRequest(() => controller.abort(), {
    signal: controller.signal,
  });

  await expect(request).rejects.toMatchObject({ code: "cancelled" });
});
