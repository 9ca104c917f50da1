import { useEffect } from "react";
import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import { Icon } from "../common/Icon";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";
import { useStyles } from "./ListeningPanel.styles";

const PULSE_DURATION_MS = 900;

function Halo({ pulse, minScale, maxScale }) {
  const styles = useStyles();
  const pulseStyle = useAnimatedStyle(() => ({
    transform: [{ scale: minScale + (maxScale - minScale) * pulse.get() }],
  }));
  return <Animated.View style={[styles.disc, styles.halo, pulseStyle]} />;
}

export function ListeningPanel({ onStop }) {
  const styles = useStyles();
  const pulse = useSharedValue(0);

  useEffect(() => {
    pulse.set(
      withRepeat(withTiming(1, { duration: PULSE_DURATION_MS }), -1, true),
    );
  }, [pulse]);

  return (
    <View style={styles.panel}>
      <View style={styles.microphone}>
        <Halo pulse={pulse} minScale={1.5} maxScale={1.9} />
        <Halo pulse={pulse} minScale={1.25} maxScale={1.45} />
        <Touchable label="Stop dictating" onPress={onStop} style={styles.disc}>
          <Icon name="mic" size={30} color="onPrimary" />
        </Touchable>
      </View>
      <Text role="heading" variant="heading">
        Listening…
      </Text>
      <Text variant="caption" color="secondaryText" isCentered>
        Pause between tasks. Tap the microphone to finish.
      </Text>
    </View>
  );
}
