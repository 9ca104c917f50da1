import { ExpoSpeechRecognitionModule as recognizer } from "expo-speech-recognition";

// The recognizer reports these when it stops after silence, a call or a request to stop.
const IGNORED_ERRORS = [
  "aborted",
  "interrupted",
  "no-speech",
  "speech-timeout",
];

/** Returns the start options for the on-device model closest to `languageTag`, or for the system's service. */
async function getLanguageOptions(languageTag) {
  const { installedLocales = [] } = recognizer.supportsOnDeviceRecognition()
    ? // The query fails on Android devices whose recognizer does not list its models.
      await recognizer.getSupportedLocales({}).catch(() => ({}))
    : {};
  // Android appends regional preferences, as in "en-US-u-fw-mon", which no recognizer lists.
  const [locale] = languageTag.split("-u-");
  const [language] = locale.split("-");
  const installedLocale = installedLocales.includes(locale)
    ? locale
    : installedLocales.find((candidate) =>
        candidate.startsWith(`${language}-`),
      );
  return {
    lang: installedLocale ?? locale,
    requiresOnDeviceRecognition: Boolean(installedLocale),
  };
}

export const speech = {
  checkIsAvailable: () => recognizer.isRecognitionAvailable(),

  requestPermission: async () =>
    (await recognizer.requestPermissionsAsync()).granted,

  /**
   * Calls `onTranscript(text, isFinal)` for the current segment; a pause starts a new one.
   * Calls `onEnd(failure)` once, with null, "denied" or "unavailable".
   */
  async startListening({ locale, onTranscript, onEnd }) {
    const languageOptions = await getLanguageOptions(locale);
    let failure = null;
    const subscriptions = [
      recognizer.addListener("result", ({ results, isFinal }) =>
        onTranscript(results[0]?.transcript ?? "", isFinal),
      ),
      recognizer.addListener("error", ({ error }) => {
        if (!IGNORED_ERRORS.includes(error))
          failure = error === "not-allowed" ? "denied" : "unavailable";
      }),
      recognizer.addListener("end", () => {
        subscriptions.forEach((subscription) => subscription.remove());
        onEnd(failure);
      }),
    ];
    recognizer.start({
      ...languageOptions,
      interimResults: true,
      continuous: true,
      addsPunctuation: true,
    });
  },

  stopListening: () => recognizer.stop(),
};
