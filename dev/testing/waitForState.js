/** Resolves once `predicate` holds for the state of the zustand `store`. */
export function waitForState(store, predicate) {
  return new Promise((resolve) => {
    const checkState = (state) => predicate(state) && resolve();
    store.subscribe(checkState);
    checkState(store.getState());
  });
}
