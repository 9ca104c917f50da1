import { createThemedStyles } from "../../hooks/useTheme";
import { radii, sizes } from "../../theme";

export const useStyles = createThemedStyles(({ colors }) => ({
  // On a screen that is 320 points wide, seven touch targets extend into the gutter.
  grid: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignSelf: "center",
    width: "100%",
    minWidth: 7 * sizes.touchTarget,
  },
  day: {
    width: "14.28%",
    minHeight: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.tile,
  },
  selectedDay: { backgroundColor: colors.primary },
}));
