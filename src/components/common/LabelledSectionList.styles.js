import { createThemedStyles } from "../../hooks/useTheme";
import { spacing } from "../../theme";

export const useStyles = createThemedStyles(() => ({
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xl,
  },
  header: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
}));
