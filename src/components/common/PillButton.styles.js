import { createThemedStyles } from "../../hooks/useTheme";
import { radii, sizes, spacing } from "../../theme";

export const useStyles = createThemedStyles(({ colors }) => ({
  target: {
    minHeight: sizes.touchTarget,
    maxWidth: "100%",
    justifyContent: "center",
  },
  pill: {
    minHeight: 36,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.background,
  },
  selectedPill: {
    borderColor: colors.primary,
    backgroundColor: colors.primary,
  },
}));
