import { ExpoSpeechRecognitionModule as recognizer } from "expo-speech-recognition";
import { speech } from "../speech";

jest.mock("expo-speech-recognition", () => ({
  ExpoSpeechRecognitionModule: Object.assign(
    new globalThis.expo.EventEmitter(),
    {
      supportsOnDeviceRecognition: () => true,
      getSupportedLocales: jest.fn(async () => ({ installedLocales: [] })),
      start: jest.fn(),
    },
  ),
}));

async function startListening(locale = "en-GB") {
  const listener = {
    locale,
    onTranscript: jest.fn(),
    onEnd: jest.fn(),
  };
  await speech.startListening(listener);
  return listener;
}

test.each([
  [["en-US", "en-GB"], { lang: "en-GB", requiresOnDeviceRecognition: true }],
  [["de-DE", "en-US"], { lang: "en-US", requiresOnDeviceRecognition: true }],
  [["de-DE"], { lang: "en-GB", requiresOnDeviceRecognition: false }],
])(
  "with the installed models %j it starts with %j",
  async (installedLocales, expectedOptions) => {
    recognizer.getSupportedLocales.mockResolvedValueOnce({ installedLocales });

    await startListening();

    expect(recognizer.start).toHaveBeenLastCalledWith(
      expect.objectContaining(expectedOptions),
    );
  },
);

test("ignores the regional preferences in a locale", async () => {
  await startListening("en-US-u-fw-mon");

  expect(recognizer.start).toHaveBeenLastCalledWith(
    expect.objectContaining({ lang: "en-US" }),
  );
});

test.each([
  ["no-speech", null],
  ["interrupted", null],
  ["not-allowed", "denied"],
  ["network", "unavailable"],
])("the error %s ends with the failure %s", async (error, expectedFailure) => {
  const { onEnd } = await startListening();

  recognizer.emit("error", { error });
  recognizer.emit("end");

  expect(onEnd.mock.calls).toEqual([[expectedFailure]]);
});

test("passes transcripts on until recognition ends", async () => {
  const { onTranscript } = await startListening();

  recognizer.emit("result", {
    results: [{ transcript: "buy milk" }],
    isFinal: true,
  });
  recognizer.emit("end");
  recognizer.emit("result", {
    results: [{ transcript: "wash car" }],
    isFinal: true,
  });

  expect(onTranscript.mock.calls).toEqual([["buy milk", true]]);
});
