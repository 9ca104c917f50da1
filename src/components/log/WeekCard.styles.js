import { createThemedStyles } from "../../hooks/useTheme";
import { radii, spacing } from "../../theme";

export const useStyles = createThemedStyles(() => ({
  card: { gap: 10, paddingVertical: 14 },
  row: { flexDirection: "row", alignItems: "center", gap: 6 },
  labels: { flex: 1 },
  bar: {
    height: 7,
    flexDirection: "row",
    gap: spacing.xxs,
    overflow: "hidden",
    borderRadius: radii.full,
  },
}));
