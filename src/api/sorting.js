/** @typedef {import("./schema").components["schemas"]} Schemas */

/**
 * `onProgress` receives the uploaded share, from 0 to 1.
 * @returns {Promise<Schemas["UploadResponse"]>}
 */
export async function uploadPhoto(
  httpClient,
  filePart,
  { signal, onProgress },
) {
  const body = new FormData();
  body.append("file", filePart);
  const { data } = await httpClient.postForm("/media", body, {
    signal,
    onUploadProgress: (event) => onProgress(event.progress ?? 0),
  });
  return data;
}

/**
 * @param {Schemas["SortRequest"]} body
 * @returns {Promise<Schemas["Classification"]>}
 */
export async function requestClassification(httpClient, body, { signal }) {
  const { data } = await httpClient.post("/ai/sort", body, { signal });
  return data;
}
