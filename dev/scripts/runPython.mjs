// Runs the interpreter of server/.venv in server/ with the arguments of this script.
import { spawn } from "node:child_process";
import { existsSync } from "node:fs";
import { join } from "node:path";
import { fileURLToPath } from "node:url";

const serverDirectory = fileURLToPath(new URL("../../server", import.meta.url));
const isWindows = process.platform === "win32";

function getExecutablePath(name) {
  return isWindows
    ? join(serverDirectory, ".venv", "Scripts", `${name}.exe`)
    : join(serverDirectory, ".venv", "bin", name);
}

if (!existsSync(getExecutablePath("uvicorn"))) {
  console.error(
    "The server's packages are missing. Run: python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.txt",
  );
  process.exit(1);
}

const child = spawn(getExecutablePath("python"), process.argv.slice(2), {
  cwd: serverDirectory,
  env: { ...process.env, PYTHONUNBUFFERED: "1" },
  stdio: "inherit",
});
for (const signal of ["SIGINT", "SIGTERM"]) {
  process.on(signal, () => child.kill("SIGTERM"));
}
child.on("exit", (exitCode) => process.exit(exitCode ?? 1));
