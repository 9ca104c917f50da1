import { pullChanges } from "./pull";
import { createPendingPush, getPendingPush, sendPendingPush } from "./push";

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
  const unansweredPush = await getPendingPush(client);
  if (unansweredPush) await sendPendingPush(client, unansweredPush);
  await pullChanges(client);

  let conflictCount = 0;
  while (conflictCount < MAX_CONFLICTS_PER_RUN) {
    const push = await createPendingPush(client);
    if (!push) return;
    const isStored = await sendPendingPush(client, push);
    if (!isStored) {
      conflictCount += 1;
      await pullChanges(client);
    }
  }
  throw new Error(
    `conflictCount reached MAX_CONFLICTS_PER_RUN=${MAX_CONFLICTS_PER_RUN}`,
  );
}
