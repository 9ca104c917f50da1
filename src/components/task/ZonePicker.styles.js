import { createThemedStyles } from "../../hooks/useTheme";
import { fonts, radii, sizes, spacing } from "../../theme";

export const useStyles = createThemedStyles(() => ({
  row: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  option: {
    flexGrow: 1,
    flexBasis: "20%",
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    borderRadius: radii.tile,
  },
  compactOption: { flexBasis: "40%" },
  label: { fontFamily: fonts.semibold },
}));
