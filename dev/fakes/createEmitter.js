export function createEmitter() {
  const listeners = new Set();
  return {
    addListener(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit: (value) => [...listeners].forEach((listener) => listener(value)),
    emitToLastListener: (value) => [...listeners].at(-1)(value),
  };
}
