import * as Network from "expo-network";

// An unknown state counts as online: a request then finds out.
const isOnline = (state) => state.isConnected !== false;

export const network = {
  checkIsOnline: async () => isOnline(await Network.getNetworkStateAsync()),

  addChangeListener(listener) {
    const subscription = Network.addNetworkStateListener((state) =>
      listener(isOnline(state)),
    );
    return () => subscription.remove();
  },
};
