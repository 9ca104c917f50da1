import { maxFontScales } from "../../theme";
import { Icon } from "./Icon";
import { Spinner } from "./Spinner";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import { useStyles } from "./Button.styles";

const CONTENT_COLORS = {
  primary: "onPrimary",
  secondary: "primary",
  plain: "primary",
  danger: "onPrimary",
};

/** `variant` is "primary", "secondary", "plain" or "danger". */
export function Button({
  label,
  variant = "primary",
  icon,
  trailingIcon,
  isLoading = false,
  onPress,
  style,
  ...props
}) {
  const styles = useStyles();
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable
      label={label}
      aria-busy={isLoading}
      onPress={isLoading ? undefined : onPress}
      style={[styles.button, styles[variant], style]}
      {...props}
    >
      {isLoading ? (
        <Spinner color={color} />
      ) : (
        icon && <Icon name={icon} size={18} color={color} />
      )}
      <Text
        variant="button"
        maxFontSizeMultiplier={maxFontScales.control}
        color={color}
        isCentered
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={18} color={color} />}
    </Touchable>
  );
}
