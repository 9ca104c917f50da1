import { appendLine, updateDraft } from "./draftActions";

/**
 * Appends speech to the draft until it ends, one line for each pause. Partial text is saved at
 * once, so an interruption loses nothing. Resolves to null, "denied" or "unavailable".
 */
export async function dictateIntoDraft(app) {
  const { speech, locale } = app.services;
  if (!speech.checkIsAvailable()) return "unavailable";
  if (!(await speech.requestPermission())) return "denied";

  let finishedText = app.stores.capture.getState().draft.text;
  let segment = "";

  function handleTranscript(transcript, isFinal) {
    // Android can finish a segment with an empty transcript.
    segment = transcript.trim() || segment;
    const text = appendLine(finishedText, segment);
    updateDraft(app, { text, isDictated: true });
    if (isFinal) [finishedText, segment] = [text, ""];
  }

  return new Promise((resolve) => {
    speech
      .startListening({
        locale,
        onTranscript: handleTranscript,
        onEnd: resolve,
      })
      .catch(() => resolve("unavailable"));
  });
}
