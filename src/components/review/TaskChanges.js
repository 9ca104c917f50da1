import { View } from "react-native";
import { describeTaskChanges } from "../../domain/review";
import { Text } from "../common/Text";
import { useStyles } from "./TaskChanges.styles";

/** Says what `item` changes in its matched task, with at most `maxLineCount` lines of appended text. */
export function TaskChanges({ item, maxLineCount }) {
  const styles = useStyles();
  const newTexts = [...item.steps.map((step) => step.text), item.note].filter(
    Boolean,
  );
  return (
    <View style={styles.changes}>
      <Text variant="caption" color="secondaryText">
        {describeTaskChanges(item)}
      </Text>
      {newTexts.length > 0 && (
        <Text variant="caption" numberOfLines={maxLineCount}>
          {newTexts.map((text) => `+ ${text}`).join("\n")}
        </Text>
      )}
    </View>
  );
}
