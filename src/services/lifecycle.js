import { AppState, BackHandler } from "react-native";

function addStateListener(listener) {
  const subscription = AppState.addEventListener("change", listener);
  return () => subscription.remove();
}

/** Each function returns the function that removes its listener. */
export const lifecycle = {
  addForegroundListener: (listener) =>
    addStateListener((state) => state === "active" && listener()),

  // iOS reports only "inactive" before the user closes the app from the app switcher.
  addBackgroundListener: (listener) =>
    addStateListener((state) => state !== "active" && listener()),

  /** Android's back button calls only the handler that was added last. */
  addBackButtonHandler(handler) {
    const subscription = BackHandler.addEventListener(
      "hardwareBackPress",
      () => {
        handler();
        return true;
      },
    );
    return () => subscription.remove();
  },
};
