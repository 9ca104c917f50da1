import { Button } from "./Button";
import { Sheet } from "./Sheet";

/** Asks before an irreversible action. */
export function ConfirmSheet({
  confirmLabel,
  cancelLabel = "Cancel",
  isLoading,
  onConfirm,
  onClose,
  ...sheetProps
}) {
  const footer = (
    <>
      <Button
        variant="danger"
        label={confirmLabel}
        isLoading={isLoading}
        onPress={onConfirm}
      />
      <Button variant="plain" label={cancelLabel} onPress={onClose} />
    </>
  );
  return <Sheet footer={footer} onClose={onClose} {...sheetProps} />;
}
