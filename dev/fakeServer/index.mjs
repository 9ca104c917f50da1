// An in-memory stand-in for the API server that needs neither Python nor PostgreSQL.
import { SIGN_IN_CODE } from "./auth.mjs";
import { getMode, MODES, setMode } from "./modes.mjs";
import { createFakeServer } from "./server.mjs";

const host = process.env.API_HOST || "0.0.0.0";
const port = Number(process.env.API_PORT || 8000);

setMode(process.env.FAKE_MODE || "normal");
const server = createFakeServer();
server.listen(port, host, () => {
  const url = `http://127.0.0.1:${server.address().port}`;
  console.log(`Fake API server at ${url} in mode "${getMode()}"`);
  console.log(`Sign-in code: ${SIGN_IN_CODE}`);
  console.log(`Switch mode: curl -X POST ${url}/mode/<${MODES.join("|")}>`);
});
