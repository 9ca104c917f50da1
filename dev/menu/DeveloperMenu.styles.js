import { createThemedStyles } from "../../src/hooks/useTheme";
import { radii, sizes, spacing } from "../../src/theme";

export const useStyles = createThemedStyles(({ colors }) => ({
  target: {
    position: "absolute",
    minHeight: sizes.touchTarget,
    justifyContent: "center",
    marginTop: spacing.xl,
  },
  handle: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderTopLeftRadius: radii.tile,
    borderBottomLeftRadius: radii.tile,
    backgroundColor: colors.surfaceVariant,
  },
}));
