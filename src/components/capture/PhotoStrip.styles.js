import { createThemedStyles } from "../../hooks/useTheme";
import { radii, spacing } from "../../theme";

export const useStyles = createThemedStyles(({ colors }) => ({
  strip: { flexGrow: 0 },
  content: { gap: spacing.sm, padding: spacing.md },
  thumbnail: {
    width: 72,
    height: 96,
    borderRadius: radii.tile,
    backgroundColor: colors.surfaceVariant,
  },
  placeholder: { alignItems: "center", justifyContent: "center" },
}));
