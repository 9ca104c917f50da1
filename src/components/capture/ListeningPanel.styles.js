import { createThemedStyles } from "../../hooks/useTheme";
import { radii, spacing } from "../../theme";

export const useStyles = createThemedStyles(({ colors }) => ({
  panel: { alignItems: "center", gap: spacing.xs, paddingBottom: spacing.sm },
  microphone: {
    width: 156,
    height: 156,
    alignItems: "center",
    justifyContent: "center",
  },
  disc: {
    width: 78,
    height: 78,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full,
    backgroundColor: colors.primary,
  },
  halo: { position: "absolute", opacity: 0.12 },
}));
