import { createThemedStyles } from "../../hooks/useTheme";
import { spacing } from "../../theme";

export const useStyles = createThemedStyles(() => ({
  card: { marginBottom: spacing.sm },
  row: {
    flexDirection: "row",
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  summary: { flex: 1, gap: 5, paddingVertical: spacing.xxs },
  excerpt: { flexDirection: "row" },
  excerptText: { flex: 1 },
}));
