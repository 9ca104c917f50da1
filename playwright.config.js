const { execFileSync } = require("node:child_process");
const { defineConfig } = require("@playwright/test");
const {
  API_LOG_PATH,
  API_PORT,
  API_URL,
  APP_URL,
  PROVIDER_PORT,
  PROVIDER_URL,
} = require("./e2e/support/addresses");

const PYTHON = "node dev/scripts/runPython.mjs";

function findChromium() {
  return (
    process.env.CHROMIUM_PATH ??
    execFileSync("which", ["chromium"], { encoding: "utf8" }).trim()
  );
}

function getDatabaseUrl() {
  const url = new URL(process.env.DATABASE_URL ?? "postgresql:///quadrille");
  url.pathname += "_e2e";
  return url.href;
}

module.exports = defineConfig({
  testDir: "e2e",
  testIgnore: "**/screenshots/**",
  // The provider mock has one queue of responses.
  workers: 1,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: "en-GB",
    timezoneId: "Europe/London",
    actionTimeout: 15_000,
    screenshot: "only-on-failure",
    permissions: ["clipboard-read", "clipboard-write"],
    contextOptions: { reducedMotion: "reduce" },
    launchOptions: { executablePath: findChromium() },
  },
  webServer: [
    {
      command: `${PYTHON} -m dev.provider_mock --port ${PROVIDER_PORT}`,
      url: `${PROVIDER_URL}/health`,
      cwd: __dirname,
    },
    {
      command: `${PYTHON} -m dev.prepare_database --recreate && ${PYTHON} -m dev > "${API_LOG_PATH}" 2>&1`,
      url: `${API_URL}/health`,
      cwd: __dirname,
      timeout: 120_000,
      env: {
        DATABASE_URL: getDatabaseUrl(),
        API_HOST: "127.0.0.1",
        API_PORT: String(API_PORT),
        AI_BASE_URL: `${PROVIDER_URL}/v1`,
        AI_API_KEY: "e2e",
        AI_MODEL: "mock",
        SMTP_HOST: "",
        SMTP_SENDER: "",
        PREMIUM_ENABLED: "false",
        SIGN_IN_REQUESTS_PER_CLIENT_PER_HOUR: "1000",
      },
    },
    {
      command: "npm run export:preview && node e2e/support/servePreview.js",
      url: APP_URL,
      cwd: __dirname,
      timeout: 900_000,
      reuseExistingServer: !process.env.CI,
    },
  ],
});
