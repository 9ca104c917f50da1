import { createThemedStyles } from "../hooks/useTheme";
import { spacing } from "../theme";

export const useStyles = createThemedStyles(() => ({
  list: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xl,
  },
}));
