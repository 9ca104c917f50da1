import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { View } from "react-native";
import { IconButton } from "../common/IconButton";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";
import { useStyles } from "./CaptureBar.styles";

export const CaptureBar = memo(function CaptureBar() {
  const styles = useStyles();
  const navigation = useNavigation();
  const openCapture = (input) => navigation.navigate("Capture", { input });
  return (
    <View style={styles.bar}>
      <Touchable
        label="What’s on your mind?"
        onPress={() => openCapture("keyboard")}
        style={styles.prompt}
      >
        <Text
          color="secondaryText"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
        >
          What’s on your mind?
        </Text>
      </Touchable>
      <IconButton
        label="Scan a page"
        icon="camera"
        variant="plain"
        color="primary"
        onPress={() => openCapture("camera")}
      />
      <IconButton
        label="Start dictating"
        icon="mic"
        variant="filled"
        onPress={() => openCapture("microphone")}
      />
    </View>
  );
});
