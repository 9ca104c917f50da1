import { createThemedStyles } from "../hooks/useTheme";
import { fonts, radii, sizes, spacing } from "../theme";

export const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: "row",
    justifyContent: "center",
    borderTopWidth: 1,
    borderTopColor: colors.outline,
    backgroundColor: colors.background,
  },
  tab: {
    flex: 1,
    maxWidth: sizes.maxContentWidth / 4,
    alignItems: "center",
    gap: spacing.xxs,
    paddingVertical: spacing.sm,
  },
  iconFrame: {
    width: 54,
    height: 28,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.tile,
    backgroundColor: colors.background,
  },
  selectedIconFrame: { backgroundColor: colors.surfaceVariant },
  selectedLabel: { fontFamily: fonts.semibold },
  badge: {
    position: "absolute",
    top: 1,
    right: spacing.sm,
    width: 8,
    height: 8,
    borderRadius: radii.full,
    backgroundColor: colors.highlight,
  },
}));
