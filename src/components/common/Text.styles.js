import { createThemedStyles } from "../../hooks/useTheme";
import { typography } from "../../theme";

export const useStyles = createThemedStyles(({ colors }) => ({
  ...typography,
  ...Object.fromEntries(
    Object.keys(colors).map((name) => [name, { color: colors[name] }]),
  ),
  centered: { textAlign: "center" },
  struck: { textDecorationLine: "line-through" },
}));
