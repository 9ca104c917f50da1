import { useApp } from "../../hooks/useApp";
import { discardCapture } from "../../store/captureStore";
import { ConfirmSheet } from "../common/ConfirmSheet";

export function DiscardCaptureSheet({ capture, onClose }) {
  const app = useApp();
  return (
    <ConfirmSheet
      title="Discard this capture?"
      description="Nothing from it has been added to your board. You can’t undo this."
      confirmLabel="Discard capture"
      onConfirm={() => discardCapture(app, capture).then(onClose)}
      onClose={onClose}
    />
  );
}
