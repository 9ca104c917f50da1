/** While listening, `emitTranscript` and `endListening` call the listener's two functions. */
export function createFakeSpeech() {
  let listener;
  return {
    checkIsAvailable: () => true,
    requestPermission: async () => true,
    async startListening(options) {
      listener = options;
    },
    stopListening: () => listener.onEnd(null),
    emitTranscript: (transcript, isFinal) =>
      listener.onTranscript(transcript, isFinal),
    endListening: (failure) => listener.onEnd(failure),
  };
}
