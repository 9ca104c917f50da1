import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { Keyboard } from "react-native";
import { dictateIntoDraft } from "../store/dictationActions";
import { useApp } from "./useApp";

/** `setProblem` receives the code of what stopped the input, or null when it starts. */
export function useDictation(setProblem) {
  const app = useApp();
  const navigation = useNavigation();
  const [isListening, setIsListening] = useState(false);

  useEffect(() => {
    if (isListening)
      return navigation.addListener("blur", () =>
        app.services.speech.stopListening(),
      );
  }, [app, isListening, navigation]);

  async function startDictation() {
    if (isListening) return;
    Keyboard.dismiss();
    setProblem(null);
    setIsListening(true);
    const failure = await dictateIntoDraft(app);
    setIsListening(false);
    if (failure) setProblem(`speech_${failure}`);
  }

  return {
    isListening,
    startDictation,
    stopDictation: () => app.services.speech.stopListening(),
  };
}
