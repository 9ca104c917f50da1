const { tmpdir } = require("node:os");
const { join } = require("node:path");

const APP_PORT = Number(process.env.E2E_BASE_PORT ?? 18081);
const API_PORT = APP_PORT + 1;
const PROVIDER_PORT = APP_PORT + 2;

module.exports = {
  APP_PORT,
  API_PORT,
  PROVIDER_PORT,
  APP_URL: `http://127.0.0.1:${APP_PORT}`,
  API_URL: `http://127.0.0.1:${API_PORT}`,
  PROVIDER_URL: `http://127.0.0.1:${PROVIDER_PORT}`,
  API_LOG_PATH: join(tmpdir(), `quadrille-api-${API_PORT}.log`),
};
