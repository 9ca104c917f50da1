import { createThemedStyles } from "../../hooks/useTheme";
import { radii, spacing } from "../../theme";

export const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.highlightContainer,
  },
}));
