import { View } from "react-native";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useTheme } from "../../hooks/useTheme";
import { maxFontScales } from "../../theme";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import { useStyles } from "./Notice.styles";

/**
 * A tinted message. With `onPress` all of it is a button, which ends in `actionLabel` or a chevron.
 * `tone` is "highlight", "danger", "warning" or "success".
 */
export function Notice({
  icon,
  message,
  tone = "highlight",
  actionLabel,
  onPress,
}) {
  const styles = useStyles();
  useAnnouncement(onPress ? null : message);
  const style = [
    styles.notice,
    { backgroundColor: useTheme().colors[`${tone}Container`] },
  ];
  const content = (
    <>
      <Icon name={icon} size={18} color={tone} />
      <Text
        variant="callout"
        maxFontSizeMultiplier={maxFontScales.control}
        color={tone}
        style={styles.message}
      >
        {message}
      </Text>
    </>
  );

  if (!onPress)
    return (
      <View role="alert" style={style}>
        {content}
      </View>
    );
  return (
    <Touchable
      label={actionLabel ? `${message} ${actionLabel}` : message}
      onPress={onPress}
      style={style}
    >
      {content}
      {actionLabel ? (
        <Text
          variant="captionStrong"
          maxFontSizeMultiplier={maxFontScales.control}
          color={tone}
        >
          {actionLabel}
        </Text>
      ) : (
        <Icon name="chevron-right" size={18} color={tone} />
      )}
    </Touchable>
  );
}
