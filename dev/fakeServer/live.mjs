// The WebSocket /sync/live: the client sends { token }, and then receives { revision } frames.
import { WebSocketServer } from "ws";

import { findAccountByToken } from "./accounts.mjs";

const POLICY_VIOLATION_CLOSE_CODE = 1008;
const UNAUTHORIZED_CLOSE_CODE = 4401;

function subscribeToRevisions(socket, token) {
  function sendRevision() {
    const account = findAccountByToken(token);
    if (account) {
      socket.send(JSON.stringify({ revision: account.revision }));
    } else {
      socket.close(UNAUTHORIZED_CLOSE_CODE);
    }
  }

  const events = findAccountByToken(token)?.events;
  events?.on("change", sendRevision);
  socket.on("close", () => events?.off("change", sendRevision));
  sendRevision();
}

export function attachLiveUpdates(server) {
  const socketServer = new WebSocketServer({ server, path: "/sync/live" });
  socketServer.on("connection", (socket) => {
    socket.on("error", console.error);
    socket.once("message", (frame) => {
      try {
        subscribeToRevisions(socket, JSON.parse(frame).token);
      } catch {
        socket.close(POLICY_VIOLATION_CLOSE_CODE);
      }
    });
  });
}
