import { useNavigation } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";
import { describePlanFailure } from "../domain/plans/failures";
import { getRemainingUses } from "../store/usageActions";
import { useApp } from "./useApp";

const IDLE_STATE = { isLoading: false, failure: null };

/** Returns a function that returns whether an AI plan is left this week, and opens the Paywall if not. */
export function usePlanAllowanceCheck() {
  const app = useApp();
  const navigation = useNavigation();
  return function checkAllowance() {
    const isAllowed = getRemainingUses(app, "aiPlan") > 0;
    if (!isAllowed) navigation.navigate("Paywall", { feature: "aiPlan" });
    return isAllowed;
  };
}

/** Tracks one plan or revision request at a time. Unmounting cancels it. */
export function usePlanRequest() {
  const [state, setState] = useState(IDLE_STATE);
  const controllerRef = useRef(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  /** Runs `request(signal)`. Returns the error code if it fails, and otherwise undefined. */
  async function sendRequest(request) {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setState({ isLoading: true, failure: null });
    try {
      await request(signal);
      if (!signal.aborted) setState(IDLE_STATE);
      return undefined;
    } catch ({ code = "unexpected_response" }) {
      if (!signal.aborted)
        setState({ isLoading: false, failure: describePlanFailure(code) });
      return code;
    }
  }

  /** Cancels a running request and clears a failure. */
  function resetRequest() {
    controllerRef.current?.abort();
    setState(IDLE_STATE);
  }

  return { ...state, sendRequest, resetRequest };
}
