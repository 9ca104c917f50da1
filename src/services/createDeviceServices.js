import DateTimePicker from "@react-native-community/datetimepicker";
import Constants from "expo-constants";
import { randomUUID } from "expo-crypto";
import { getCalendars, getLocales } from "expo-localization";
import { Appearance, Linking } from "react-native";
import { createHttpClient } from "../api/httpClient";
import { backupFiles } from "./backupFiles";
import { billing } from "./billing";
import { haptics } from "./haptics";
import { lifecycle } from "./lifecycle";
import { network } from "./network";
import { notifier } from "./notifier";
import { photoPicker } from "./photoPicker";
import { photoStorage } from "./photoStorage";
import { screenReader } from "./screenReader";
import { speech } from "./speech";
import { preopenConnection } from "./sqlite";
import { textSharing } from "./textSharing";
import { tokenStorage } from "./tokenStorage";

// expo-localization numbers the weekdays from Sunday = 1; date-fns from Sunday = 0.
const LOCALIZATION_MONDAY = 2;

/** Returns everything that the app needs from an iOS or Android device. */
export function createDeviceServices(apiUrl) {
  return {
    apiUrl,
    appVersion: Constants.expoConfig?.version,
    locale: getLocales()[0].languageTag,
    localeWeekStartsOn:
      (getCalendars()[0].firstWeekday ?? LOCALIZATION_MONDAY) - 1,
    httpClient: createHttpClient(apiUrl),
    createWebSocket: (url) => new WebSocket(url),
    createId: randomUUID,
    getCurrentTime: () => Date.now(),
    openConnection: preopenConnection(),
    openSystemSettings: () => Linking.openSettings(),
    setNativeAppearance: (appearance) =>
      Appearance.setColorScheme(
        appearance === "system" ? "unspecified" : appearance,
      ),
    DateTimePicker,
    backupFiles,
    billing,
    haptics,
    lifecycle,
    network,
    notifier,
    photoPicker,
    photoStorage,
    screenReader,
    speech,
    textSharing,
    tokenStorage,
  };
}
