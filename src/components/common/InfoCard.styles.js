import { createThemedStyles } from "../../hooks/useTheme";
import { spacing } from "../../theme";

export const useStyles = createThemedStyles(() => ({
  card: { gap: spacing.lg },
  row: { flexDirection: "row", gap: spacing.md },
  column: { gap: spacing.md },
  labels: { flexShrink: 1, gap: spacing.xxs },
}));
