import { createThemedStyles } from "../../hooks/useTheme";
import { radii } from "../../theme";

export const useStyles = createThemedStyles(({ colors }) => ({
  mark: {
    width: 22,
    height: 22,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full,
    borderWidth: 1.5,
    borderColor: colors.outlineStrong,
  },
  checkbox: { borderRadius: radii.checkbox },
  radioDot: {
    width: 8,
    height: 8,
    borderRadius: radii.full,
    backgroundColor: colors.onPrimary,
  },
  track: {
    width: 50,
    padding: 3,
    borderRadius: radii.full,
    backgroundColor: colors.outlineStrong,
  },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: radii.full,
    backgroundColor: colors.onPrimary,
  },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
