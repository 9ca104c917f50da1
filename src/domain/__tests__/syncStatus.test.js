import { describeRefusal, describeSyncStatus } from "../syncStatus";

const IDLE_STATE = {
  isSyncing: false,
  failure: null,
  waitingCount: 0,
  refusedCount: 0,
};

test.each([
  ["Up to date", {}, true],
  ["Syncing…", { isSyncing: true, waitingCount: 3 }, true],
  ["1 change waiting", { waitingCount: 1 }, true],
  ["2 changes refused", { refusedCount: 2 }, true],
  [
    "Can’t reach the server, 3 changes waiting",
    { failure: "server", waitingCount: 3 },
    true,
  ],
  ["Offline", { failure: "server" }, false],
  ["Offline, 3 changes waiting", { waitingCount: 3 }, false],
])("the status is %p for %j", (expectedLabel, state, isOnline) => {
  expect(describeSyncStatus({ ...IDLE_STATE, ...state }, isOnline).label).toBe(
    expectedLabel,
  );
});

test.each([
  ["“File taxes”", { refusedCount: 1, refusedTaskTitle: "File taxes" }],
  [
    "“File taxes” and 2 other changes",
    { refusedCount: 3, refusedTaskTitle: "File taxes" },
  ],
  ["1 change", { refusedCount: 1, refusedTaskTitle: null }],
])("a refusal names %s", (expectedSubject, state) => {
  expect(describeRefusal(state)).toContain(`didn’t accept ${expectedSubject}.`);
});
