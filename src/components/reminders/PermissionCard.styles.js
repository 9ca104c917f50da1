import { createThemedStyles } from "../../hooks/useTheme";
import { spacing } from "../../theme";

export const useStyles = createThemedStyles(() => ({
  summary: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  texts: { flex: 1 },
}));
