/** @typedef {import("./schema").components["schemas"]} Schemas */

export function createAuthorizationHeaders(token) {
  return { Authorization: `Bearer ${token}` };
}

/** @param {Schemas["CodeRequest"]} request */
export async function requestSignInCode(httpClient, request) {
  await httpClient.post("/auth/request", request);
}

/**
 * @param {Schemas["VerificationRequest"]} request
 * @returns {Promise<Schemas["Session"]>}
 */
export async function verifySignInCode(httpClient, request) {
  const response = await httpClient.post("/auth/verify", request);
  return response.data;
}

/** @param {Schemas["Session"]["token"]} token */
export async function deleteAccount(httpClient, token) {
  await httpClient.delete("/me/data", {
    headers: createAuthorizationHeaders(token),
  });
}
