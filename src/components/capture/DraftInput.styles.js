import { createThemedStyles } from "../../hooks/useTheme";
import { spacing } from "../../theme";

export const useStyles = createThemedStyles(() => ({
  card: { flex: 1, overflow: "hidden" },
  paper: { position: "absolute", inset: 0, pointerEvents: "none" },
  input: {
    flex: 1,
    position: "relative",
    paddingHorizontal: 18,
    paddingVertical: spacing.lg,
    fontSize: 17,
    lineHeight: 28,
  },
  counter: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    textAlign: "right",
  },
}));
