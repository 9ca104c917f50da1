import { createThemedStyles } from "../../hooks/useTheme";
import { radii, spacing } from "../../theme";

export const useStyles = createThemedStyles(() => ({
  chip: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.full,
  },
  plainChip: { paddingLeft: 0, paddingRight: spacing.xxs },
  label: { flexShrink: 1 },
  dot: { width: 8, height: 8, borderRadius: radii.full },
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 6 },
}));
