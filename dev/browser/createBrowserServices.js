import { createFakeNotifier } from "../fakes/notifier";
import { disabledScreenReader } from "../fakes/screenReader";
import { backupFiles } from "./backupFiles";
import { DateTimeInput } from "./DateTimeInput";
import { photoStorage } from "./photoStorage";
import "./preview.css";
import { sampleCamera } from "./SampleCamera";
import { showSharePreview } from "./SharePreview";
import { tokenStorage } from "./tokenStorage";

/** Replaces the device services that a browser lacks. */
export function createBrowserServices(deviceServices) {
  const { lifecycle, locale, photoPicker, speech, textSharing } =
    deviceServices;
  return {
    ...deviceServices,
    localeWeekStartsOn:
      (new Intl.Locale(locale).getWeekInfo?.().firstDay ?? 1) % 7,
    openSystemSettings: () =>
      showSharePreview({
        title: "System settings",
        text: "On a phone, this opens Quadrille’s page in the system settings.",
      }),
    setNativeAppearance: () => {},
    DateTimePicker: DateTimeInput,
    backupFiles,
    lifecycle: { ...lifecycle, addBackButtonHandler: () => () => {} },
    notifier: createFakeNotifier(),
    photoPicker: { ...photoPicker, ...sampleCamera },
    photoStorage,
    // react-native-web always reports a screen reader.
    screenReader: disabledScreenReader,
    // A browser asks for the microphone when recognition starts.
    speech: { ...speech, requestPermission: async () => true },
    textSharing: {
      ...textSharing,
      shareText: showSharePreview,
    },
    tokenStorage,
  };
}
