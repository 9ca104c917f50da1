import { pullChanges } from "./pull";
import { pushChanges, repeatUnansweredPush } from "./push";

const MAX_CONFLICTS_PER_RUN = 5;

/** Returns the argument of `syncRecords`. Once `signal` aborts, the client sends and writes nothing. */
export function createSyncClient({ database, services }, token, signal) {
  return {
    token,
    signal,
    httpClient: services.httpClient,
    createId: services.createId,
    read: database.read,
    write: (operation) =>
      database.write((transaction) => {
        if (signal.aborted)
          throw new Error("The sync client's signal is aborted");
        return operation(transaction);
      }),
  };
}

/** Pulls, then pushes until no record is waiting. Runs on one database must not overlap. */
export async function syncRecords(client) {
  // Whether the server stored an unanswered push decides which synced copies a merge must use.
  await repeatUnansweredPush(client);

  for (
    let conflictCount = 0;
    conflictCount < MAX_CONFLICTS_PER_RUN;
    conflictCount += 1
  ) {
    await pullChanges(client);
    if (await pushChanges(client)) return;
  }
  throw new Error(
    `conflictCount reached MAX_CONFLICTS_PER_RUN=${MAX_CONFLICTS_PER_RUN}`,
  );
}
