import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { describeCaptureStatus } from "../../domain/captureStatus";
import { useApp, useAppStore } from "../../hooks/useApp";
import { useCapture } from "../../hooks/useCapture";
import { sortCapture } from "../../store/captureQueue";
import { returnCaptureToDraft } from "../../store/draftActions";
import { Button } from "../common/Button";
import { ButtonRow } from "../common/ButtonRow";
import { Card } from "../common/Card";
import { Sheet } from "../common/Sheet";
import { Text } from "../common/Text";
import { DiscardCaptureSheet } from "./DiscardCaptureSheet";
import { PhotoStrip } from "./PhotoStrip";
import { useStyles } from "./CaptureSheet.styles";

/** Shows a stored capture with its state, and lets the user review, retry, edit or discard it. */
export function CaptureSheet({ captureId, onClose }) {
  const styles = useStyles();
  const app = useApp();
  const navigation = useNavigation();
  const isOnline = useAppStore("network", (state) => state.isOnline);
  const { capture, sortJob } = useCapture(captureId);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  if (!capture) return null;

  function openReview() {
    onClose();
    navigation.navigate("Review", { captureId });
  }

  async function sortAndReview(options) {
    if ((await sortCapture(app, captureId, options)) && navigation.isFocused())
      openReview();
  }

  async function editCapture() {
    onClose();
    if (await returnCaptureToDraft(app, capture))
      navigation.popTo("Tabs", { screen: "Capture" });
  }

  if (isConfirmingDiscard)
    return (
      <DiscardCaptureSheet
        capture={capture}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    );

  const isReady = capture.status === "review";
  const canSortOnDevice = !isReady && capture.kind !== "photo";
  const footer = (
    <>
      {isReady && <Button label="Review" onPress={openReview} />}
      {canSortOnDevice && (
        <Button
          icon="smartphone"
          label="Sort on this phone"
          isDisabled={Boolean(sortJob)}
          onPress={() => sortAndReview({ isOnDevice: true })}
        />
      )}
      {!isReady && isOnline && (
        <Button
          variant={canSortOnDevice ? "secondary" : "primary"}
          icon="refresh-cw"
          label="Retry"
          isLoading={Boolean(sortJob)}
          onPress={() => sortAndReview()}
        />
      )}
      {!isReady && !canSortOnDevice && !isOnline && (
        <Button label="OK" onPress={onClose} />
      )}
      <ButtonRow>
        <Button
          variant="secondary"
          icon="edit-2"
          label="Edit"
          onPress={editCapture}
        />
        <Button
          variant="secondary"
          icon="trash-2"
          label="Discard"
          onPress={() => setIsConfirmingDiscard(true)}
        />
      </ButtonRow>
    </>
  );
  const { title, message } = describeCaptureStatus(capture);

  return (
    <Sheet
      title={title}
      description={message}
      footer={footer}
      onClose={onClose}
    >
      <Card isPadded={false}>
        {capture.rawText !== "" && (
          <Text numberOfLines={6} style={styles.text}>
            {capture.rawText}
          </Text>
        )}
        <PhotoStrip photoIds={capture.photoIds} />
      </Card>
    </Sheet>
  );
}
