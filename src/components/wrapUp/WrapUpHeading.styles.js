import { createThemedStyles } from "../../hooks/useTheme";
import { spacing } from "../../theme";

export const useStyles = createThemedStyles(() => ({
  heading: { alignItems: "center", gap: spacing.sm },
  illustration: { marginBottom: spacing.md },
  message: { maxWidth: 320 },
}));
