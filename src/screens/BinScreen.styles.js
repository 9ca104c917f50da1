import { createThemedStyles } from "../hooks/useTheme";
import { spacing } from "../theme";

export const useStyles = createThemedStyles(() => ({
  list: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xl,
  },
  introduction: { marginBottom: spacing.xs },
}));
