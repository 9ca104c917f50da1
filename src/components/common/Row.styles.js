import { createThemedStyles } from "../../hooks/useTheme";
import { spacing } from "../../theme";

export const useStyles = createThemedStyles(({ colors }) => ({
  group: { overflow: "hidden" },
  divider: {
    height: 1,
    marginHorizontal: spacing.lg,
    backgroundColor: colors.outline,
  },
  row: {
    minHeight: 50,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  labels: { flex: 1 },
  value: { maxWidth: "50%", textAlign: "right" },
}));
