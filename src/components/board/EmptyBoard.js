import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { Button } from "../common/Button";
import { EmptyState } from "../common/EmptyState";
import { Icon } from "../common/Icon";
import { ScreenBody } from "../common/Screen";
import { Text } from "../common/Text";
import { useStyles } from "./EmptyBoard.styles";

export function EmptyBoard({ refreshControl }) {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <ScreenBody refreshControl={refreshControl}>
      <EmptyState
        title="A clean page"
        message="Type it, say it or snap your paper list. Quadrille sorts out what matters."
      >
        <Button
          label="Nothing here yet — dump your thoughts"
          onPress={() => navigation.navigate("Capture", { input: "keyboard" })}
        />
        <View style={styles.footnote}>
          <Icon name="lock" size={13} color="secondaryText" />
          <Text
            variant="caption"
            color="secondaryText"
            style={styles.footnoteText}
          >
            No account needed. Works offline.
          </Text>
        </View>
      </EmptyState>
    </ScreenBody>
  );
}
