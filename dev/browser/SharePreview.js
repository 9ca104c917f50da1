import { create } from "zustand";
import { Card } from "../../src/components/common/Card";
import { Sheet } from "../../src/components/common/Sheet";
import { Text } from "../../src/components/common/Text";

const usePreviewStore = create(() => ({ content: null }));

/** `content` is `{ title, text }`, or null to close the preview. */
export function showSharePreview(content) {
  usePreviewStore.setState({ content });
}

/** Shows the text that a phone passes to its share sheet. */
export function SharePreview() {
  const content = usePreviewStore((state) => state.content);
  if (!content) return null;
  return (
    <Sheet title={content.title} onClose={() => showSharePreview(null)}>
      <Card>
        <Text testID="shared-text" variant="callout" selectable>
          {content.text}
        </Text>
      </Card>
    </Sheet>
  );
}
