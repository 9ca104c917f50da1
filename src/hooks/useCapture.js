import { findCapture } from "../store/captureStore";
import { useAppStore } from "./useApp";

/** Returns the stored `capture`, and its `sortJob` while it is being sorted. */
export function useCapture(captureId) {
  return {
    capture: useAppStore("capture", (state) => findCapture(state, captureId)),
    sortJob: useAppStore("capture", (state) => state.sortJobs[captureId]),
  };
}
