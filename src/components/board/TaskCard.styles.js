import { createThemedStyles } from "../../hooks/useTheme";
import { spacing } from "../../theme";

export const useStyles = createThemedStyles(() => ({
  card: { marginBottom: spacing.sm },
  row: { flexDirection: "row" },
  circle: {
    paddingLeft: 14,
    paddingRight: spacing.md,
    paddingVertical: spacing.md,
  },
  body: { flex: 1, paddingRight: 14, paddingVertical: 14 },
}));
