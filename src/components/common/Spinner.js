import { ActivityIndicator } from "react-native";
import { useTheme } from "../../hooks/useTheme";

export function Spinner({ label = "Loading", color = "primary" }) {
  const { colors } = useTheme();
  return <ActivityIndicator aria-label={label} color={colors[color]} />;
}
