import { createThemedStyles } from "../../hooks/useTheme";
import { spacing } from "../../theme";

export const useStyles = createThemedStyles(() => ({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingVertical: spacing.xl,
  },
  compactContainer: { paddingVertical: spacing.xs },
  title: { marginTop: spacing.md },
  message: { maxWidth: 300 },
  actions: {
    minWidth: 180,
    maxWidth: "100%",
    gap: spacing.md,
    marginTop: spacing.lg,
  },
}));
