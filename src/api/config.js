/** @returns {Promise<import("./schema").components["schemas"]["ConfigResponse"]>} */
export async function fetchConfig(httpClient) {
  const response = await httpClient.get("/config");
  return response.data;
}
