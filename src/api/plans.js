/** @typedef {import("./schema").components["schemas"]} Schemas */

/**
 * @param {Schemas["PlanRequest"]} request
 * @returns {Promise<Schemas["Plan"]>}
 */
export async function postPlan(httpClient, request, signal) {
  return (await httpClient.post("/ai/plan", request, { signal })).data;
}

/**
 * @param {Schemas["ReviseRequest"]} request
 * @returns {Promise<Schemas["Revision"]>}
 */
export async function postRevision(httpClient, request, signal) {
  return (await httpClient.post("/ai/revise", request, { signal })).data;
}
