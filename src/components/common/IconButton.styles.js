import { createThemedStyles } from "../../hooks/useTheme";
import { radii, sizes } from "../../theme";

export const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
  outlined: {
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  filled: { borderRadius: radii.full, backgroundColor: colors.primary },
}));
