import { createThemedStyles } from "../../hooks/useTheme";
import { radii, sizes, spacing } from "../../theme";

export const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    minHeight: sizes.button,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.surfaceVariant },
  plain: { minHeight: sizes.touchTarget },
  danger: { backgroundColor: colors.danger },
}));
