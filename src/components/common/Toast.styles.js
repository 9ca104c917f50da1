import { createThemedStyles } from "../../hooks/useTheme";
import { radii, spacing } from "../../theme";

export const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    position: "absolute",
    left: spacing.lg,
    right: spacing.lg,
    bottom: 88,
    alignItems: "center",
    pointerEvents: "box-none",
  },
  raisedContainer: { bottom: 140 },
  toast: {
    width: "100%",
    maxWidth: 480,
    minHeight: 48,
    flexDirection: "row",
    alignItems: "center",
    borderRadius: radii.card,
    backgroundColor: colors.primary,
    pointerEvents: "box-none",
  },
  message: {
    flex: 1,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  action: {
    alignSelf: "stretch",
    justifyContent: "center",
    paddingHorizontal: spacing.lg,
  },
}));
