import { createThemedStyles } from "../../hooks/useTheme";
import { spacing } from "../../theme";

export const useStyles = createThemedStyles(() => ({
  chart: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.lg,
  },
  ring: { alignItems: "center", justifyContent: "center" },
  total: { position: "absolute", fontSize: 20 },
  legend: { flexGrow: 1, gap: 6 },
  legendRow: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  zoneName: { flexGrow: 1 },
}));
