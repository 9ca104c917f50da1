import { createThemedStyles } from "../../hooks/useTheme";
import { radii, spacing } from "../../theme";

export const useStyles = createThemedStyles(({ colors }) => ({
  card: { borderRadius: radii.card },
  content: { backgroundColor: colors.surface },
  action: {
    minWidth: 88,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xxs,
    paddingHorizontal: spacing.sm,
    backgroundColor: colors.dangerContainer,
  },
}));
