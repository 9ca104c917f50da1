import { create } from "zustand";
import { Card } from "../../src/components/common/Card";
import { Sheet } from "../../src/components/common/Sheet";
import { Text } from "../../src/components/common/Text";

const usePreviewStore = create(() => ({ content: null, onClose: null }));

/** Shows `{ title, text }`. Like a share sheet on iOS, it resolves when it is closed. */
export async function showSharePreview(content) {
  await new Promise((onClose) =>
    usePreviewStore.setState({ content, onClose }),
  );
  usePreviewStore.setState({ content: null });
}

/** Shows the text that a phone passes to its share sheet. */
export function SharePreview() {
  const { content, onClose } = usePreviewStore();
  if (!content) return null;
  return (
    <Sheet title={content.title} onClose={onClose}>
      <Card>
        <Text testID="shared-text" variant="callout" selectable>
          {content.text}
        </Text>
      </Card>
    </Sheet>
  );
}
