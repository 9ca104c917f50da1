import { createThemedStyles } from "../../hooks/useTheme";
import { spacing } from "../../theme";

export const useStyles = createThemedStyles(() => ({
  card: { flex: 1 },
  indicator: { width: 180, height: spacing.xl, justifyContent: "center" },
}));
