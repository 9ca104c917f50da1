import { View } from "react-native";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { Button } from "../common/Button";
import { Spinner } from "../common/Spinner";
import { Text } from "../common/Text";
import { useStyles } from "./RequestProgress.styles";

export function RequestProgress({ message, onCancel }) {
  const styles = useStyles();
  useAnnouncement(message);
  return (
    <View style={styles.row}>
      <Spinner />
      <Text variant="bodyMedium" style={styles.message}>
        {message}
      </Text>
      <Button variant="plain" label="Cancel" onPress={onCancel} />
    </View>
  );
}
