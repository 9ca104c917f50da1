import Feather from "@expo/vector-icons/Feather";
import { useTheme } from "../../hooks/useTheme";

/** A decorative Feather icon. `color` is a key of the theme's `colors` or a color value. */
export function Icon({ name, size = 20, color = "primary" }) {
  const { colors } = useTheme();
  return (
    <Feather
      aria-hidden
      name={name}
      size={size}
      color={colors[color] ?? color}
    />
  );
}
