import { createThemedStyles } from "../hooks/useTheme";
import { spacing } from "../theme";

export const useStyles = createThemedStyles(() => ({
  content: {
    flex: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
}));
