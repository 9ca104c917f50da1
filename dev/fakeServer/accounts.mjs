import { randomUUID } from "node:crypto";
import { EventEmitter } from "node:events";

import { ApiError } from "./errors.mjs";
import { getMode } from "./modes.mjs";

const accountByEmail = new Map();

export function getOrCreateAccount(email) {
  if (!accountByEmail.has(email)) {
    accountByEmail.set(email, {
      id: randomUUID(),
      email,
      token: randomUUID(),
      revision: 0,
      storedPushIds: new Set(),
      // Maps "kind:id" to { kind, record, revision }.
      rowByKey: new Map(),
      // Emits "change" after a push and after the account's deletion.
      events: new EventEmitter(),
    });
  }
  return accountByEmail.get(email);
}

export function deleteAccount(account) {
  accountByEmail.delete(account.email);
  account.events.emit("change");
}

export function findAccountByToken(token) {
  if (getMode() === "401") {
    return undefined;
  }
  return [...accountByEmail.values()].find(
    (account) => account.token === token,
  );
}

export function authenticateRequest(request) {
  const account = findAccountByToken(
    request.get("Authorization")?.replace("Bearer ", ""),
  );
  if (!account) {
    throw new ApiError(
      401,
      "unauthorized",
      "Bearer token is missing or invalid",
    );
  }
  return account;
}
