import { createThemedStyles } from "../../hooks/useTheme";
import { spacing } from "../../theme";

export const useStyles = createThemedStyles(() => ({
  actions: {
    marginTop: -spacing.sm,
    paddingHorizontal: 14,
    paddingBottom: spacing.sm,
  },
}));
