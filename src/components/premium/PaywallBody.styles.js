import { createThemedStyles } from "../../hooks/useTheme";
import { spacing } from "../../theme";

export const useStyles = createThemedStyles(() => ({
  body: { paddingBottom: spacing.sm },
  centeredBody: { justifyContent: "center", paddingBottom: spacing.xxl },
  introduction: {
    alignItems: "center",
    gap: spacing.md,
    marginBottom: spacing.sm,
  },
  benefits: { maxWidth: "100%", gap: 10 },
  benefit: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  benefitLabel: { flexShrink: 1 },
}));
