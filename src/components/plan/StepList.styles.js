import { createThemedStyles } from "../../hooks/useTheme";
import { spacing } from "../../theme";

export const useStyles = createThemedStyles(({ colors }) => ({
  divider: {
    height: 1,
    marginHorizontal: spacing.lg,
    backgroundColor: colors.outline,
  },
}));
