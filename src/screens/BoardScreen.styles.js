import { createThemedStyles } from "../hooks/useTheme";
import { spacing } from "../theme";

export const useStyles = createThemedStyles(() => ({
  controls: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: 6,
  },
}));
