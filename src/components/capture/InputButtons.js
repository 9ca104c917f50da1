import { View } from "react-native";
import { Icon } from "../common/Icon";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";
import { useStyles } from "./InputButtons.styles";

function InputButton({ icon, label, onPress }) {
  const styles = useStyles();
  return (
    <Touchable label={label} onPress={onPress} style={styles.button}>
      <Icon name={icon} size={22} />
      <Text
        variant="captionStrong"
        color="primary"
        isCentered
        maxFontSizeMultiplier={1.4}
      >
        {label}
      </Text>
    </Touchable>
  );
}

export function InputButtons({ onDictate, onScan, onPickPhotos }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <InputButton icon="mic" label="Dictate" onPress={onDictate} />
      <InputButton icon="camera" label="Scan page" onPress={onScan} />
      <InputButton icon="image" label="Photos" onPress={onPickPhotos} />
    </View>
  );
}
