import { createThemedStyles } from "../../hooks/useTheme";
import { radii, spacing } from "../../theme";

export const useStyles = createThemedStyles(({ colors }) => ({
  list: { gap: spacing.sm },
  card: { gap: spacing.sm },
  placeholder: {
    height: 14,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceVariant,
  },
  captionPlaceholder: { width: "30%", height: 10 },
}));
