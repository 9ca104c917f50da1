import { createThemedStyles } from "../../hooks/useTheme";
import { spacing } from "../../theme";

export const useStyles = createThemedStyles(() => ({
  heading: { gap: spacing.sm, paddingVertical: spacing.sm },
  title: { marginTop: spacing.xs },
}));
