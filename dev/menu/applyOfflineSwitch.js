/** Returns `services` that report no network and fail every request while `store` has `isOffline`. */
export function applyOfflineSwitch(services, store) {
  const { httpClient, network } = services;
  const isOffline = () => store.getState().isOffline;
  const checkIsOnline = async () => !isOffline() && network.checkIsOnline();

  httpClient.interceptors.request.use((config) => {
    if (isOffline()) throw new Error("Request blocked by isOffline=true");
    return config;
  });

  function addChangeListener(listener) {
    const removeDeviceListener = network.addChangeListener((isOnline) =>
      listener(isOnline && !isOffline()),
    );
    const unsubscribe = store.subscribe(async () =>
      listener(await checkIsOnline()),
    );
    return () => {
      removeDeviceListener();
      unsubscribe();
    };
  }

  function createWebSocket(url) {
    const socket = services.createWebSocket(url);
    const closeIfOffline = () => isOffline() && socket.close();
    const unsubscribe = store.subscribe(closeIfOffline);
    socket.addEventListener("close", unsubscribe);
    closeIfOffline();
    return socket;
  }

  return {
    ...services,
    network: { checkIsOnline, addChangeListener },
    createWebSocket,
  };
}
