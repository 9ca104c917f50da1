import { createEmitter } from "./createEmitter";

export function createFakeNetwork(isInitiallyOnline) {
  const emitter = createEmitter();
  let isOnline = isInitiallyOnline;
  return {
    checkIsOnline: async () => isOnline,
    addChangeListener: emitter.addListener,
    setIsOnline(value) {
      isOnline = value;
      emitter.emit(value);
    },
  };
}
