import { PROVIDER_URL } from "./addresses";

/** Makes `content` the AI provider's next answer. `options` are `match`, `status` and `delaySeconds`. */
export async function queueProviderResponse(content, options = {}) {
  const response = await fetch(`${PROVIDER_URL}/responses`, {
    method: "POST",
    headers: { "content-type": "application/json" },
    body: JSON.stringify({ match: null, content, ...options }),
  });
  if (!response.ok)
    throw new Error(`Provider mock answered with status=${response.status}`);
}

export async function clearProviderResponses() {
  await fetch(`${PROVIDER_URL}/responses`, { method: "DELETE" });
}
