import { createThemedStyles } from "../../hooks/useTheme";
import { sizes, spacing } from "../../theme";

export const useStyles = createThemedStyles(() => ({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
  },
  titles: { flex: 1 },
  trailing: { minWidth: sizes.touchTarget },
  section: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    marginTop: spacing.xs,
  },
}));
