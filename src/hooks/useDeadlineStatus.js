import {
  formatDeadline,
  getDeadlineDate,
  isOverdue,
} from "../domain/deadlines";
import { useApp, useAppStore } from "./useApp";

/** Returns the live `label` of an open task's `deadline`, and `isDue` from its day on. */
export function useDeadlineStatus(deadline) {
  const { locale } = useApp().services;
  const today = useAppStore("clock", (state) => state.today);
  const hasPassed = useAppStore(
    "clock",
    (state) => Boolean(deadline) && isOverdue(deadline, state.now),
  );

  if (!deadline) return { label: null, isDue: false };
  const label = formatDeadline(deadline, today, locale);
  return {
    label: hasPassed ? `Overdue · ${label}` : label,
    isDue: getDeadlineDate(deadline) <= today,
  };
}
