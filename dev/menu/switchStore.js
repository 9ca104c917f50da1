// Defines localStorage on iOS and Android.
import "expo-sqlite/localStorage/install";
import { createJSONStorage, persist } from "zustand/middleware";
import { createStore } from "zustand/vanilla";
import { INITIAL_BILLING_STATE } from "../fakes/billing";

const INITIAL_STATE = {
  ...INITIAL_BILLING_STATE,
  billingLatencyMs: 600,
  isPremiumFlagForced: false,
};

/** The developer menu's switches and the fake billing's state. A restart resets only `isOffline`. */
export const switchStore = createStore(
  persist(() => INITIAL_STATE, {
    name: "developerSwitches",
    storage: createJSONStorage(() => localStorage),
    partialize: ({ isOffline, ...persistedState }) => persistedState,
  }),
);
