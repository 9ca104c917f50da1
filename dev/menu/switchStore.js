// Defines localStorage on iOS and Android.
import "expo-sqlite/localStorage/install";
import { createJSONStorage, persist } from "zustand/middleware";
import { createStore } from "zustand/vanilla";
import { INITIAL_BILLING_STATE } from "../fakes/billing";

/** The developer menu's switches and the fake billing's state. A restart resets only `isOffline`. */
export const switchStore = createStore(
  persist(() => ({ ...INITIAL_BILLING_STATE, isPremiumFlagForced: false }), {
    name: "developerSwitches",
    storage: createJSONStorage(() => localStorage),
    partialize: ({ isOffline, ...persistedState }) => persistedState,
  }),
);
