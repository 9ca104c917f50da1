import { createThemedStyles } from "../../hooks/useTheme";
import { spacing } from "../../theme";

export const useStyles = createThemedStyles(() => ({
  // Keeps both buttons in one row at a width of 320 points.
  longLabelButton: { paddingHorizontal: spacing.xs },
}));
