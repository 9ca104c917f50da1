import { createThemedStyles } from "../../hooks/useTheme";
import { spacing } from "../../theme";

export const useStyles = createThemedStyles(() => ({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  row: { marginBottom: 10 },
}));
