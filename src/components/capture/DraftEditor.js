import { useNavigation, useRoute } from "@react-navigation/native";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { Keyboard } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useApp, useAppStore } from "../../hooks/useApp";
import { useDictation } from "../../hooks/useDictation";
import { usePhotoInput } from "../../hooks/usePhotoInput";
import { validateDraft } from "../../store/draftActions";
import { addDraftUnsorted } from "../../store/unsortedActions";
import { Button } from "../common/Button";
import { ButtonRow } from "../common/ButtonRow";
import { RemainingUsesNote } from "../premium/RemainingUsesNote";
import { DraftInput } from "./DraftInput";
import { DraftPhotos } from "./DraftPhotos";
import { InputButtons } from "./InputButtons";
import { ListeningPanel } from "./ListeningPanel";
import { ProblemNotice } from "./ProblemNotice";
import { WaitingCapturesNotice } from "./WaitingCapturesNotice";

/** Starts the input that the route's `input` parameter names, once. */
function useRequestedInput(startFunctions) {
  const navigation = useNavigation();
  const input = useRoute().params?.input;
  const startInput = useEffectEvent(() => {
    // The tab's views attach after this commit, and a detached input cannot take focus.
    requestAnimationFrame(() => startFunctions[input]?.());
  });

  useEffect(() => {
    if (!input) return;
    startInput();
    navigation.setParams({ input: undefined });
  }, [input, navigation]);
}

export function DraftEditor({ onSort, onOpenCapture }) {
  const app = useApp();
  const navigation = useNavigation();
  const inputRef = useRef(null);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const hasPhotos = useAppStore(
    "capture",
    (state) => state.draft.photoIds.length > 0,
  );
  const [problem, setProblem] = useState(null);
  const { isListening, startDictation, stopDictation } =
    useDictation(setProblem);
  const { isAddingPhotos, scanPage, retakePhoto, pickPhotos } =
    usePhotoInput(setProblem);

  useRequestedInput({
    keyboard: () => inputRef.current?.focus(),
    camera: scanPage,
    microphone: startDictation,
  });

  function submitValidDraft(onValid) {
    const draftProblem = validateDraft(app);
    setProblem(draftProblem);
    if (draftProblem) return;
    Keyboard.dismiss();
    onValid();
  }

  async function addUnsorted() {
    if (await addDraftUnsorted(app)) navigation.navigate("Board");
  }

  return (
    <>
      <DraftInput
        ref={inputRef}
        isReadOnly={isListening}
        onEdit={() => setProblem(null)}
      >
        <DraftPhotos isLoading={isAddingPhotos} onRetake={retakePhoto} />
      </DraftInput>
      {problem && <ProblemNotice problem={problem} />}
      {isListening && <ListeningPanel onStop={stopDictation} />}
      {!isListening && !isKeyboardVisible && (
        <>
          <InputButtons
            onDictate={startDictation}
            onScan={scanPage}
            onPickPhotos={pickPhotos}
          />
          <RemainingUsesNote feature="scan" />
          <WaitingCapturesNotice onOpenCapture={onOpenCapture} />
        </>
      )}
      {!isListening && (
        <ButtonRow isEven>
          {!hasPhotos && (
            <Button
              variant="secondary"
              label="Add unsorted"
              onPress={() => submitValidDraft(addUnsorted)}
            />
          )}
          <Button
            label="Sort"
            trailingIcon="arrow-right"
            isDisabled={isAddingPhotos}
            onPress={() => submitValidDraft(onSort)}
          />
        </ButtonRow>
      )}
    </>
  );
}
