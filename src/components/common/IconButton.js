import { Icon } from "./Icon";
import { Touchable } from "./Touchable";
import { useStyles } from "./IconButton.styles";

const ICON_COLORS = {
  outlined: "primary",
  plain: "secondaryText",
  filled: "onPrimary",
};

/** `variant` is "outlined", "plain" or "filled". */
export function IconButton({
  label,
  icon,
  variant = "outlined",
  color = ICON_COLORS[variant],
  style,
  ...props
}) {
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      style={[styles.button, styles[variant], style]}
      {...props}
    >
      <Icon name={icon} size={19} color={color} />
    </Touchable>
  );
}
