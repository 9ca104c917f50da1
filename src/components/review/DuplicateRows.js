import { View } from "react-native";
import { formatCount } from "../../domain/text";
import { Icon } from "../common/Icon";
import { PillButton } from "../common/PillButton";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";
import { useStyles } from "./DuplicateRows.styles";

export function DuplicateToggle({ count, isExpanded, onChange }) {
  const styles = useStyles();
  return (
    <Touchable
      aria-expanded={isExpanded}
      onPress={() => onChange(!isExpanded)}
      style={styles.row}
    >
      <Icon name="copy" size={15} color="secondaryText" />
      <Text variant="callout" color="secondaryText" style={styles.label}>
        {formatCount(count, "duplicate")}
        {isExpanded ? "" : " hidden"}
      </Text>
      <Text variant="captionStrong" color="primary">
        {isExpanded ? "Hide" : "Show"}
      </Text>
    </Touchable>
  );
}

export function DuplicateRow({ item, onAdd }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Text color="secondaryText" isStruck={item.isDone} style={styles.label}>
        {item.title}
      </Text>
      <PillButton
        label="Add anyway"
        aria-label={`Add anyway: ${item.title}`}
        onPress={onAdd}
      />
    </View>
  );
}
