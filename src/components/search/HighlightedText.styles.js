import { createThemedStyles } from "../../hooks/useTheme";
import { fonts } from "../../theme";

export const useStyles = createThemedStyles(({ colors }) => ({
  match: {
    fontFamily: fonts.semibold,
    color: colors.highlight,
    backgroundColor: colors.highlightContainer,
  },
}));
