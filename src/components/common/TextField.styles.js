import { createThemedStyles } from "../../hooks/useTheme";
import { radii, sizes, spacing } from "../../theme";

export const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: 6 },
  input: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  paragraph: { minHeight: 96 },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
}));
