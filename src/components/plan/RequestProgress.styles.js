import { createThemedStyles } from "../../hooks/useTheme";
import { radii, sizes, spacing } from "../../theme";

export const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    minHeight: sizes.button,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingLeft: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceVariant,
  },
  message: { flex: 1 },
}));
