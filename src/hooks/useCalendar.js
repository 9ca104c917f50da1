import { useMemo } from "react";
import { getOpenWeek } from "../domain/weeks/openWeek";
import { getWeekStartsOn } from "../store/preferencesStore";
import { useApp, useAppStore } from "./useApp";

/** Returns `{ today, weekStartsOn, openWeek, locale }`, updated at midnight. */
export function useCalendar() {
  const { services } = useApp();
  const today = useAppStore("clock", (state) => state.today);
  const weekStartsOn = useAppStore("preferences", (state) =>
    getWeekStartsOn(state, services),
  );
  const lastClosedWeek = useAppStore("board", (state) => state.lastClosedWeek);
  const earliestTaskDate = useAppStore(
    "board",
    (state) => state.earliestTaskDate,
  );

  return useMemo(() => {
    const openWeek = getOpenWeek({
      lastClosedWeek,
      earliestTaskDate,
      today,
      weekStartsOn,
    });
    return { today, weekStartsOn, openWeek, locale: services.locale };
  }, [today, weekStartsOn, lastClosedWeek, earliestTaskDate, services]);
}
