import { spawn } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { join } from "node:path";
import { WebSocket } from "ws";
import { requestSignInCode, verifySignInCode } from "../../src/api/auth";
import { createHttpClient } from "../../src/api/httpClient";

const RUN_PYTHON_PATH = join(__dirname, "../scripts/runPython.mjs");

export function createEmail() {
  return `${randomUUID()}@example.com`;
}

/** Returns the codes that the console mailer printed for `email` in `output`, oldest first. */
export function findSignInCodes(output, email) {
  return [...output.matchAll(/To: (\S+)\s+Subject: (\d{6})/g)]
    .filter(([, recipient]) => recipient === email)
    .map(([, , code]) => code);
}

/** Unlike a phone's WebSocket, that of `ws` throws an error event that has no listener. */
export function createNodeWebSocket(url) {
  return new WebSocket(url).on("error", () => {});
}

/** Returns a WebSocket that never connects. */
export function createSilentWebSocket() {
  return { close() {} };
}

/** Starts the real API server on loopback, with a temporary PostgreSQL database. */
export async function startApiServer() {
  const child = spawn(
    process.execPath,
    [RUN_PYTHON_PATH, "-m", "dev.temporary_server"],
    {
      stdio: ["ignore", "pipe", "inherit"],
    },
  );
  const exitEvent = once(child, "exit");
  let output = "";
  child.stdout.on("data", (chunk) => (output += chunk));

  async function waitForOutput(findValue) {
    while (!findValue()) {
      if (child.exitCode !== null)
        throw new Error(
          `The API server exited with exitCode=${child.exitCode}`,
        );
      await Promise.race([once(child.stdout, "data"), exitEvent]);
    }
    return findValue();
  }

  const apiUrl = await waitForOutput(() => output.match(/^http\S+(?=\s)/)?.[0]);
  const httpClient = createHttpClient(apiUrl);

  return {
    apiUrl,

    /** Requests and verifies a sign-in code for `email`. */
    async createSession(email) {
      const codeIndex = findSignInCodes(output, email).length;
      await requestSignInCode(httpClient, { email });
      const code = await waitForOutput(
        () => findSignInCodes(output, email)[codeIndex],
      );
      return verifySignInCode(httpClient, { email, code });
    },

    async stop() {
      child.kill();
      await exitEvent;
    },
  };
}
