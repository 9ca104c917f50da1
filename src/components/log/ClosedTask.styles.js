import { createThemedStyles } from "../../hooks/useTheme";
import { spacing } from "../../theme";

export const useStyles = createThemedStyles(() => ({
  titleRow: { flexDirection: "row", gap: spacing.md },
  title: { flex: 1 },
}));
