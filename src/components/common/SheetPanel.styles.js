import { createThemedStyles } from "../../hooks/useTheme";
import { radii, sizes, spacing } from "../../theme";

export const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    flexShrink: 1,
    width: "100%",
    maxWidth: sizes.maxContentWidth,
    alignSelf: "center",
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  handle: {
    width: 36,
    height: 4,
    alignSelf: "center",
    marginTop: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.outline,
  },
  header: {
    flexDirection: "row",
    alignItems: "flex-start",
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingVertical: spacing.xs,
  },
  title: { flex: 1, paddingVertical: spacing.sm },
  content: {
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
}));
