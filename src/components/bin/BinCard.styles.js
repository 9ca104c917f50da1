import { createThemedStyles } from "../../hooks/useTheme";
import { spacing } from "../../theme";

export const useStyles = createThemedStyles(() => ({
  card: { gap: spacing.sm, padding: 14, paddingBottom: 10 },
  summary: { gap: 6 },
}));
