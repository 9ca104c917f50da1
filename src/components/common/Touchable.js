import { Pressable } from "react-native";
import { useStyles } from "./Touchable.styles";

/** The base of every control: it has a role and a label, and shows that it is pressed or disabled. */
export function Touchable({
  label,
  role = "button",
  isDisabled = false,
  style,
  ...props
}) {
  const styles = useStyles();
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
      {...props}
    />
  );
}
