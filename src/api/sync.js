import { createAuthorizationHeaders } from "./auth";

/** @typedef {import("./schema").components["schemas"]} Schemas */

/**
 * @param {Schemas["PullResponse"]["cursor"]} since
 * @returns {Promise<Schemas["PullResponse"]>}
 */
export async function fetchPage({ httpClient, token, signal }, since) {
  const headers = createAuthorizationHeaders(token);
  const response = await httpClient.get("/sync", {
    params: { since },
    headers,
    signal,
  });
  return response.data;
}

/**
 * @param {Schemas["PushRequest"]} request
 * @returns {Promise<Schemas["PushResponse"]>}
 */
export async function postRecords({ httpClient, token, signal }, request) {
  const headers = createAuthorizationHeaders(token);
  const response = await httpClient.post("/sync", request, { headers, signal });
  return response.data;
}
