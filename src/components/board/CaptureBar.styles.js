import { createThemedStyles } from "../../hooks/useTheme";
import { radii, sizes, spacing } from "../../theme";

export const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    marginHorizontal: spacing.lg,
    marginVertical: spacing.sm,
    paddingRight: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceVariant,
  },
  prompt: {
    flex: 1,
    minHeight: sizes.button,
    justifyContent: "center",
    paddingLeft: 18,
  },
}));
