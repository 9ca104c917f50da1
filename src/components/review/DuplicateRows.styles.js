import { createThemedStyles } from "../../hooks/useTheme";
import { sizes, spacing } from "../../theme";

export const useStyles = createThemedStyles(() => ({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  label: { flex: 1 },
}));
