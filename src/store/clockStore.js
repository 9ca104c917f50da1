import { createStore } from "zustand/vanilla";
import { toDateString } from "../domain/dates";

const MINUTE_MS = 60_000;

const createClockState = (now) => ({ now, today: toDateString(now) });

/** The time that screens render. Actions read `services.getCurrentTime` instead. */
export function createClockStore(now) {
  return createStore(() => createClockState(now));
}

/** Updates the store at the start of each minute and when the app enters the foreground. */
export function startClock({ services, stores }) {
  let timeoutId;

  function updateClock() {
    const now = services.getCurrentTime();
    stores.clock.setState(createClockState(now));
    clearTimeout(timeoutId);
    timeoutId = setTimeout(updateClock, MINUTE_MS - (now % MINUTE_MS));
  }

  updateClock();
  const removeListener = services.lifecycle.addForegroundListener(updateClock);
  return () => {
    clearTimeout(timeoutId);
    removeListener();
  };
}
