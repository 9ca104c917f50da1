import { View } from "react-native";
import { Button } from "../common/Button";
import { Spinner } from "../common/Spinner";
import { Text } from "../common/Text";
import { useStyles } from "./RequestProgress.styles";

export function RequestProgress({ message, onCancel }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Spinner />
      <Text aria-live="polite" variant="bodyMedium" style={styles.message}>
        {message}
      </Text>
      <Button variant="plain" label="Cancel" onPress={onCancel} />
    </View>
  );
}
