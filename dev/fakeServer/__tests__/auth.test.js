import { setUpFakeServer } from "./fakeServerClient";

const { sendRequest, signIn } = setUpFakeServer();

test.each([
  ["ada@example.com", 204],
  ["ada", 422],
])("answers a code request for %s with %i", async (email, expectedStatus) => {
  const { status } = await sendRequest("POST", "/auth/request", {
    json: { email },
  });

  expect(status).toBe(expectedStatus);
});

test("rejects a code other than the fixed one", async () => {
  const json = { email: "ada@example.com", code: "000000" };

  const { body } = await sendRequest("POST", "/auth/verify", { json });

  expect(body.error).toBe("wrong_code");
});

test("ignores the case of an email address", async () => {
  expect(await signIn("Ada@Example.com")).toBe(await signIn("ada@example.com"));
});

test("invalidates the token of a deleted account", async () => {
  const token = await signIn();

  await sendRequest("DELETE", "/me/data", { token });

  expect((await sendRequest("GET", "/sync", { token })).status).toBe(401);
});
