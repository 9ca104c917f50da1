import { createThemedStyles } from "../../hooks/useTheme";
import { spacing } from "../../theme";

export const useStyles = createThemedStyles(() => ({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  header: {
    gap: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
}));
