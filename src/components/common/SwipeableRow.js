import { View } from "react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import { useStyles } from "./SwipeableRow.styles";

/**
 * Reveals one destructive action on a swipe to the left. The action is hidden from assistive
 * technology, so `children` must also offer it without the gesture.
 */
export function SwipeableRow({
  actionLabel,
  onAction,
  isCard = false,
  children,
}) {
  const styles = useStyles();

  function renderAction(progress, translation, swipeable) {
    function handlePress() {
      swipeable.close();
      onAction();
    }
    return (
      <Touchable
        aria-hidden
        tabIndex={-1}
        label={actionLabel}
        onPress={handlePress}
        style={styles.action}
      >
        <Icon name="trash-2" size={18} color="danger" />
        <Text variant="chip" color="danger">
          {actionLabel}
        </Text>
      </Touchable>
    );
  }

  return (
    <Swipeable
      overshootRight={false}
      renderRightActions={renderAction}
      containerStyle={isCard && styles.card}
    >
      <View style={styles.content}>{children}</View>
    </Swipeable>
  );
}
