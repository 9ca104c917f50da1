import { createThemedStyles } from "../../hooks/useTheme";
import { radii, sizes, spacing } from "../../theme";

export const useStyles = createThemedStyles(({ colors }) => ({
  grid: { flexDirection: "row", flexWrap: "wrap", rowGap: spacing.xs },
  option: { width: "20%", alignItems: "center" },
  ring: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    padding: 3,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.background,
  },
  selectedRing: { borderColor: colors.primary },
  swatch: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full,
  },
}));
