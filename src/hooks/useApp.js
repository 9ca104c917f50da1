import { createContext, useContext } from "react";
import { useStore } from "zustand";

export const AppContext = createContext(null);

/** Returns `{ services, database, stores }`, the first argument of every action. */
export function useApp() {
  return useContext(AppContext);
}

/** Subscribes to `selector(state)` of `app.stores[storeName]`. The result must be a stable value. */
export function useAppStore(storeName, selector) {
  return useStore(useApp().stores[storeName], selector);
}
