import { createThemedStyles } from "../../hooks/useTheme";
import { sizes, spacing } from "../../theme";

export const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: { flex: 1, width: "100%", alignSelf: "center" },
  narrowColumn: { maxWidth: sizes.maxContentWidth },
  body: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xl,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  divider: { borderTopWidth: 1, borderTopColor: colors.outline },
}));
