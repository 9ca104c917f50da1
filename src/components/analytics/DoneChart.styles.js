import { createThemedStyles } from "../../hooks/useTheme";
import { fonts, spacing } from "../../theme";

export const useStyles = createThemedStyles(() => ({
  columns: {
    flexDirection: "row",
    alignItems: "flex-end",
    justifyContent: "center",
  },
  column: { flex: 1, alignItems: "center", gap: spacing.xs },
  bar: { overflow: "hidden" },
  // A label may be wider than its column.
  label: { width: 60, textAlign: "center", fontFamily: fonts.regular },
  axis: {
    flexDirection: "row",
    justifyContent: "space-between",
    paddingTop: spacing.xs,
  },
  axisLabel: { fontFamily: fonts.regular },
  legend: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-around",
    gap: spacing.xs,
  },
  legendItem: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
}));
