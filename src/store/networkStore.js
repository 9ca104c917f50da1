import { createStore } from "zustand/vanilla";

export function createNetworkStore(isOnline) {
  return createStore(() => ({ isOnline }));
}

export async function refreshNetworkState({ services, stores }) {
  const isOnline = await services.network.checkIsOnline();
  stores.network.setState({ isOnline });
  return isOnline;
}

export function startNetworkMonitor(app) {
  const { network, lifecycle } = app.services;
  const removeChangeListener = network.addChangeListener((isOnline) =>
    app.stores.network.setState({ isOnline }),
  );
  // A suspended app receives no change events.
  const removeForegroundListener = lifecycle.addForegroundListener(() =>
    refreshNetworkState(app),
  );
  return () => {
    removeChangeListener();
    removeForegroundListener();
  };
}

/** Calls `listener` when the device goes from offline to online. Returns the remove function. */
export function addReconnectListener(app, listener) {
  return app.stores.network.subscribe((state, previousState) => {
    if (state.isOnline && !previousState.isOnline) listener();
  });
}
