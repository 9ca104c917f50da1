import { useEffect, useState } from "react";
import { useApp } from "./useApp";

const SECOND_MS = 1000;

/** Counts down to `endTime` by the clock, so time spent in another app counts too. */
export function useRemainingSeconds(endTime) {
  const { getCurrentTime } = useApp().services;
  const [now, setNow] = useState(getCurrentTime);
  const isRunning = now < endTime;

  useEffect(() => {
    if (!isRunning) return undefined;
    const intervalId = setInterval(() => setNow(getCurrentTime()), SECOND_MS);
    return () => clearInterval(intervalId);
  }, [getCurrentTime, isRunning]);

  return isRunning ? Math.ceil((endTime - now) / SECOND_MS) : 0;
}
