import { View } from "react-native";
import { maxFontScales } from "../../theme";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import { useStyles } from "./PillButton.styles";

/** A small outlined button. Its touch target is taller than the visible pill. */
export function PillButton({
  label,
  icon,
  trailingIcon,
  isSelected = false,
  style,
  ...props
}) {
  const styles = useStyles();
  const color = isSelected ? "onPrimary" : "primary";
  return (
    <Touchable label={label} style={[styles.target, style]} {...props}>
      <View style={[styles.pill, isSelected && styles.selectedPill]}>
        {icon && <Icon name={icon} size={15} color={color} />}
        <Text
          variant="captionStrong"
          maxFontSizeMultiplier={maxFontScales.control}
          color={color}
          isCentered
          style={styles.label}
        >
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={15} color={color} />}
      </View>
    </Touchable>
  );
}
