import { createThemedStyles } from "../../hooks/useTheme";
import { spacing } from "../../theme";

export const useStyles = createThemedStyles(() => ({
  card: { gap: spacing.lg },
  row: { flexDirection: "row", gap: spacing.md },
  labels: { flex: 1, gap: spacing.xxs },
}));
