import { ButtonContent } from "./ButtonContent";
import { Spinner } from "./Spinner";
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
      {isLoading && <Spinner color={color} />}
      <ButtonContent
        label={label}
        icon={isLoading ? undefined : icon}
        trailingIcon={trailingIcon}
        color={color}
        textVariant="button"
        iconSize={18}
      />
    </Touchable>
  );
}
