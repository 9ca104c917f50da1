import { randomUUID } from "node:crypto";
import { createHttpClient } from "../../src/api/httpClient";
import { createFakeBackupFiles } from "../fakes/backupFiles";
import { createFakeBilling } from "../fakes/billing";
import { createFakeLifecycle } from "../fakes/lifecycle";
import { createFakeNetwork } from "../fakes/network";
import { createFakeNotifier } from "../fakes/notifier";
import { createFakePhotoStorage } from "../fakes/photoStorage";
import { disabledScreenReader } from "../fakes/screenReader";
import { createFakeSpeech } from "../fakes/speech";
import { createFakeTokenStorage } from "../fakes/tokenStorage";
import { openNodeConnection } from "./nodeSqlite";

const DEFAULT_TIME = "2027-01-11T09:00"; // A Monday.

function createUnreachableHttpClient() {
  const httpClient = createHttpClient();
  httpClient.defaults.adapter = () =>
    Promise.reject(new Error("apiUrl is not set in this test"));
  return httpClient;
}

/**
 * Returns services on real in-memory SQLite with a fake device. The clock stands still until
 * `setCurrentTime` moves it. The device is online only if `apiUrl` is given.
 */
export function createTestServices({
  apiUrl,
  currentTime = DEFAULT_TIME,
  ...overrides
} = {}) {
  const connection = openNodeConnection();
  const sharedTexts = [];
  const copiedTexts = [];
  let now = new Date(currentTime).getTime();

  return {
    apiUrl,
    appVersion: "1.0.0",
    locale: "en-GB",
    localeWeekStartsOn: 1,
    httpClient: apiUrl
      ? createHttpClient(apiUrl)
      : createUnreachableHttpClient(),
    createId: randomUUID,
    getCurrentTime: () => now,
    setCurrentTime(time) {
      now = new Date(time).getTime();
    },
    openConnection: async () => connection,
    openSystemSettings: async () => {},
    setNativeAppearance: () => {},
    DateTimePicker: () => null,
    backupFiles: createFakeBackupFiles(),
    billing: createFakeBilling({ getCurrentTime: () => now }),
    haptics: { playImpact() {}, playSelection() {}, playSuccess() {} },
    lifecycle: createFakeLifecycle(),
    network: createFakeNetwork(Boolean(apiUrl)),
    notifier: createFakeNotifier(),
    photoStorage: createFakePhotoStorage(),
    screenReader: disabledScreenReader,
    speech: createFakeSpeech(),
    textSharing: {
      sharedTexts,
      copiedTexts,
      shareText: async ({ text }) => sharedTexts.push(text),
      copyText: async (text) => copiedTexts.push(text),
    },
    tokenStorage: createFakeTokenStorage(),
    ...overrides,
  };
}
