import { Button } from "../common/Button";
import { Sheet } from "../common/Sheet";
import { Text } from "../common/Text";

export function DifferentAccountSheet({
  previousEmail,
  email,
  onConfirm,
  onClose,
}) {
  return (
    <Sheet
      title="Upload to a different account?"
      description={`This phone last synced with ${previousEmail}. If you go on, all its tasks, tags and weeks are copied to ${email}.`}
      onClose={onClose}
      footer={
        <>
          <Button label="Upload and sync" onPress={onConfirm} />
          <Button variant="plain" label="Cancel" onPress={onClose} />
        </>
      }
    >
      <Text color="secondaryText">
        To keep the accounts apart, cancel and use Delete all data in Settings
        first.
      </Text>
    </Sheet>
  );
}
