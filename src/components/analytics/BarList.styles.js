import { createThemedStyles } from "../../hooks/useTheme";
import { spacing } from "../../theme";

export const useStyles = createThemedStyles(() => ({
  list: { gap: spacing.sm },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  name: { width: "28%" },
  wideName: { width: "45%" },
  bar: { flex: 1 },
  count: { minWidth: "12%", textAlign: "right" },
}));
