import { createThemedStyles } from "../../hooks/useTheme";
import { spacing } from "../../theme";

export const useStyles = createThemedStyles(() => ({
  row: { flexDirection: "row" },
  checkbox: {
    justifyContent: "flex-start",
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingVertical: spacing.md,
  },
  body: {
    flex: 1,
    flexDirection: "row",
    alignItems: "baseline",
    gap: spacing.md,
    paddingRight: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
}));
