import { useState } from "react";
import { requestSignInCode, verifySignInCode } from "../api/auth";
import { describeSignInError } from "../domain/signIn";
import { signIn } from "../store/accountActions";
import { useApp, useAppStore } from "./useApp";

/**
 * The state of the sign-in flow. `sentCode` is `{ email, sentAt }` once a code is sent, and
 * `unconfirmedSession` is a verified session that waits for the user to confirm a different email.
 */
export function useSignIn() {
  const app = useApp();
  const { httpClient, getCurrentTime } = app.services;
  const previousEmail = useAppStore("sync", (state) => state.account?.email);
  const [sentCode, setSentCode] = useState(null);
  const [unconfirmedSession, setUnconfirmedSession] = useState(null);
  const [pendingStep, setPendingStep] = useState(null);
  const [error, setError] = useState(null);

  /** Resolves to the error code if `operation` fails. */
  async function runStep(step, operation) {
    if (pendingStep) return undefined;
    setError(null);
    setPendingStep(step);
    try {
      await operation();
      return undefined;
    } catch (cause) {
      const failure = app.stores.network.getState().isOnline
        ? cause
        : { code: "offline" };
      setError({ code: failure.code, message: describeSignInError(failure) });
      return failure.code;
    } finally {
      setPendingStep(null);
    }
  }

  return {
    previousEmail,
    sentCode,
    unconfirmedSession,
    pendingStep,
    error,

    sendCode: (email) =>
      runStep("send", async () => {
        await requestSignInCode(httpClient, { email });
        setSentCode({ email, sentAt: getCurrentTime() });
      }),

    verifyCode: (code) =>
      runStep("verify", async () => {
        const session = await verifySignInCode(httpClient, {
          email: sentCode.email,
          code,
        });
        if (previousEmail && previousEmail !== session.email)
          setUnconfirmedSession(session);
        else await signIn(app, session);
      }),

    confirmSession() {
      setUnconfirmedSession(null);
      return runStep("verify", () => signIn(app, unconfirmedSession));
    },

    returnToEmail() {
      setUnconfirmedSession(null);
      setSentCode(null);
      setError(null);
    },
  };
}
