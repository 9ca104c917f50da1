import { reloadAppAsync } from "expo";
import { getCalendars } from "expo-localization";
import { lifecycle } from "./lifecycle";

const getTimeZone = () => getCalendars()[0].timeZone;

/** Hermes caches the time zone for the life of its runtime, so after travel `Date` needs a new one. */
export function reloadOnTimeZoneChange() {
  const initialTimeZone = getTimeZone();
  lifecycle.addForegroundListener(() => {
    if (getTimeZone() !== initialTimeZone)
      reloadAppAsync("The time zone changed");
  });
}
