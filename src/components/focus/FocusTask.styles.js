import { createThemedStyles } from "../../hooks/useTheme";
import { spacing } from "../../theme";

export const useStyles = createThemedStyles(() => ({
  body: { paddingBottom: 0 },
  summary: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.md,
  },
  texts: { alignSelf: "stretch", gap: spacing.sm, marginTop: spacing.lg },
  reasons: { justifyContent: "center" },
}));
