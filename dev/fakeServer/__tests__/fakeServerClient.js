import { spawn } from "node:child_process";
import { once } from "node:events";
import { basename, join } from "node:path";

import openApi from "../../../server/openapi.json";
import { createEmail } from "../../testing/apiServer";
import { getServerSchemaErrors } from "../../testing/serverSchemas";

export const SIGN_IN_CODE = "123456";

/** Asserts that the OpenAPI file declares this status, body and error code for the route. */
function expectDeclaredResponse(method, path, { status, body }) {
  const { responses } = openApi.paths[path][method.toLowerCase()];
  expect(Object.keys(responses)).toContain(String(status));

  const { content, description } = responses[status];
  if (content) {
    const schemaName = basename(content["application/json"].schema.$ref);
    expect(getServerSchemaErrors(schemaName, body)).toBeNull();
  }
  if (status >= 400) {
    expect(description).toContain(`\`${body.error}\``);
  }
}

/** Runs the fake server on a free loopback port for the tests of the calling file. */
export function setUpFakeServer(environment = {}) {
  let child;
  let baseUrl;

  beforeAll(async () => {
    child = spawn(process.execPath, [join(__dirname, "../index.mjs")], {
      env: { API_HOST: "127.0.0.1", API_PORT: "0", ...environment },
      stdio: ["ignore", "pipe", "inherit"],
    });
    const [output] = await once(child.stdout, "data");
    [baseUrl] = String(output).match(/http:\S+/);
  });

  afterAll(() => {
    child.kill();
  });

  const getUrl = (path) => new URL(path, baseUrl);

  /** Sends a request, and checks the response against the OpenAPI file. */
  async function sendRequest(method, path, { json, formData, token } = {}) {
    const url = getUrl(path);
    const response = await fetch(url, {
      method,
      headers: {
        ...(json && { "Content-Type": "application/json" }),
        ...(token && { Authorization: `Bearer ${token}` }),
      },
      body: formData ?? JSON.stringify(json),
    });
    const { status, headers } = response;
    const body = status === 204 ? null : await response.json();
    expectDeclaredResponse(method, url.pathname, { status, body });
    return { status, headers, body };
  }

  /** Returns the bearer token of `email`, which by default is a new account. */
  async function signIn(email = createEmail()) {
    const json = { email, code: SIGN_IN_CODE };
    return (await sendRequest("POST", "/auth/verify", { json })).body.token;
  }

  return { getUrl, sendRequest, signIn };
}
