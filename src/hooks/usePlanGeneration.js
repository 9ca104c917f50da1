import { useNavigation, useRoute } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { Keyboard } from "react-native";
import { generatePlan } from "../store/planActions";
import { showToast } from "../store/toastStore";
import { useApp } from "./useApp";
import { usePlanAllowanceCheck, usePlanRequest } from "./usePlanRequest";

/**
 * Runs "Generate plan" for Task Detail, also when the route parameter `shouldBreakDown` asks for it.
 * Calls `onGenerated` after a successful request, and `onManualPlan` when the user is to type steps.
 */
export function usePlanGeneration(taskId, { onGenerated, onManualPlan }) {
  const app = useApp();
  const navigation = useNavigation();
  // A deep link gives the string "true", and must not start a request.
  const shouldBreakDown = useRoute().params.shouldBreakDown === true;
  const checkAllowance = usePlanAllowanceCheck();
  const { isLoading, failure, sendRequest, resetRequest } = usePlanRequest();

  async function startGeneration() {
    Keyboard.dismiss();
    if (!checkAllowance()) return undefined;
    return sendRequest(async (signal) => {
      await generatePlan(app, taskId, signal);
      onGenerated();
    });
  }

  function startManualPlan() {
    resetRequest();
    onManualPlan();
  }

  const handleBreakDown = useEffectEvent(async () => {
    navigation.setParams({ shouldBreakDown: undefined });
    if ((await startGeneration()) !== "offline") return;
    showToast(app, "You’re offline. What’s the smallest first step?");
    startManualPlan();
  });

  useEffect(() => {
    if (shouldBreakDown) handleBreakDown();
  }, [shouldBreakDown]);

  function dismissFailure() {
    if (failure) resetRequest();
  }

  return {
    isLoading,
    failure,
    startGeneration,
    startManualPlan,
    dismissFailure,
    cancelGeneration: resetRequest,
  };
}
