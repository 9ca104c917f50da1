import { createThemedStyles } from "../../hooks/useTheme";
import { sizes, spacing } from "../../theme";

export const useStyles = createThemedStyles(() => ({
  estimate: { gap: spacing.xs },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  iconButton: { width: sizes.button, height: sizes.button },
  growing: { flexGrow: 1 },
}));
