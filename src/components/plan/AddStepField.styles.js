import { createThemedStyles } from "../../hooks/useTheme";
import { spacing, typography } from "../../theme";

export const useStyles = createThemedStyles(() => ({
  row: {
    flexDirection: "row",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  field: { flex: 1, gap: spacing.xs },
  input: { maxHeight: 6 * typography.body.lineHeight },
}));
