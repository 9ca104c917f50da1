import { useState } from "react";
import { Keyboard, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { CaptureSheet } from "../components/capture/CaptureSheet";
import { DraftEditor } from "../components/capture/DraftEditor";
import { SortProgress } from "../components/capture/SortProgress";
import { TitleHeader } from "../components/common/Headers";
import { IconButton } from "../components/common/IconButton";
import { Screen } from "../components/common/Screen";
import { useApp } from "../hooks/useApp";
import { useCapture } from "../hooks/useCapture";
import { sortCapture } from "../store/captureQueue";
import { returnCaptureToDraft, submitDraft } from "../store/draftActions";
import { useStyles } from "./CaptureScreen.styles";

export function CaptureScreen({ navigation }) {
  const styles = useStyles();
  const app = useApp();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const [submittedCaptureId, setSubmittedCaptureId] = useState(null);
  const [openCaptureId, setOpenCaptureId] = useState(null);
  const { capture: submittedCapture, sortJob } = useCapture(submittedCaptureId);

  async function sortDraft() {
    const capture = await submitDraft(app);
    if (!capture) return;
    setSubmittedCaptureId(capture.id);
    const isReady = await sortCapture(app, capture.id);
    setSubmittedCaptureId(null);

    // A user who has moved to another tab finds the result under the tab's badge.
    if (!navigation.isFocused()) return;
    if (isReady) navigation.navigate("Review", { captureId: capture.id });
    else setOpenCaptureId(capture.id);
  }

  return (
    <Screen>
      <TitleHeader overline="Capture" title="Empty your head">
        {isKeyboardVisible && (
          <IconButton
            label="Hide keyboard"
            icon="chevron-down"
            onPress={() => Keyboard.dismiss()}
          />
        )}
      </TitleHeader>
      <View style={styles.content}>
        {submittedCapture ? (
          <SortProgress
            capture={submittedCapture}
            uploadProgress={sortJob?.uploadProgress ?? 1}
            onCancel={() => returnCaptureToDraft(app, submittedCapture)}
          />
        ) : (
          <DraftEditor onSort={sortDraft} onOpenCapture={setOpenCaptureId} />
        )}
      </View>
      {openCaptureId && (
        <CaptureSheet
          key={openCaptureId}
          captureId={openCaptureId}
          onClose={() => setOpenCaptureId(null)}
        />
      )}
    </Screen>
  );
}
