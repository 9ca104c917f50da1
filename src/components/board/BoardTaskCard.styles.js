import { createThemedStyles } from "../../hooks/useTheme";
import { spacing } from "../../theme";

export const useStyles = createThemedStyles(() => ({
  suggestions: {
    marginTop: -spacing.sm,
    paddingHorizontal: 14,
    paddingBottom: spacing.sm,
  },
}));
