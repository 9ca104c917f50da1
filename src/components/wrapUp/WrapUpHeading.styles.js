import { createThemedStyles } from "../../hooks/useTheme";
import { spacing } from "../../theme";

export const useStyles = createThemedStyles(() => ({
  heading: { alignItems: "center", gap: spacing.sm },
  picture: { marginBottom: spacing.md },
  message: { maxWidth: 320 },
}));
