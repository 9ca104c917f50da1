import { useEffect, useState } from "react";

/** Returns the last `value` that stayed unchanged for `delayMs`. */
export function useDebouncedValue(value, delayMs) {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    if (value === debouncedValue) return;
    const timeoutId = setTimeout(() => setDebouncedValue(value), delayMs);
    return () => clearTimeout(timeoutId);
  }, [value, debouncedValue, delayMs]);
  return debouncedValue;
}
