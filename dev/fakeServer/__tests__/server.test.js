import openApi from "../../../server/openapi.json";
import { setUpFakeServer } from "./fakeServerClient";

const ROUTES = Object.entries(openApi.paths).flatMap(([path, operations]) =>
  Object.keys(operations).map((method) => [method.toUpperCase(), path]),
);

const { getUrl, sendRequest, signIn } = setUpFakeServer({
  FAKE_DELAY_MS: "500",
  PREMIUM_ENABLED: "true",
});

const setMode = (mode) => fetch(getUrl(`/mode/${mode}`), { method: "POST" });
const fetchHealthWithin = (timeoutMs) =>
  fetch(getUrl("/health"), { signal: AbortSignal.timeout(timeoutMs) });

afterEach(() => setMode("normal"));

test.each(ROUTES)("implements %s %s", async (method, path) => {
  expect((await sendRequest(method, path)).status).not.toBe(404);
});

test("reads the premium flag from PREMIUM_ENABLED", async () => {
  expect((await sendRequest("GET", "/config")).body).toEqual({
    premiumEnabled: true,
  });
});

test("answers late in mode delay", async () => {
  await setMode("delay");

  await expect(fetchHealthWithin(50)).rejects.toMatchObject({
    name: "TimeoutError",
  });
  expect((await sendRequest("GET", "/health")).status).toBe(200);
});

test("does not answer in mode timeout", async () => {
  await setMode("timeout");

  await expect(fetchHealthWithin(1000)).rejects.toMatchObject({
    name: "TimeoutError",
  });
});

test("rejects a valid token in mode 401", async () => {
  const token = await signIn();

  await setMode("401");

  expect((await sendRequest("GET", "/sync", { token })).status).toBe(401);
});

test("rejects an unknown mode", async () => {
  expect((await setMode("slow")).status).toBe(422);
});
