import { createThemedStyles } from "../../hooks/useTheme";
import { spacing } from "../../theme";

export const useStyles = createThemedStyles(() => ({
  card: { paddingVertical: spacing.xs },
  actions: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
}));
