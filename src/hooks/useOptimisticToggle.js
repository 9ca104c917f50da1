import { startTransition, useOptimistic } from "react";

/**
 * Returns `[isChecked, toggleValue]`. A toggle shows at once, and gives way to `storedValue` when
 * the promise of `saveValue(newValue)` resolves, so a failed write reverts it.
 */
export function useOptimisticToggle(storedValue, saveValue) {
  const [isChecked, setIsChecked] = useOptimistic(storedValue);

  function toggleValue() {
    startTransition(async () => {
      setIsChecked(!isChecked);
      await saveValue(!isChecked);
    });
  }

  return [isChecked, toggleValue];
}
