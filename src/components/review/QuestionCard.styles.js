import { createThemedStyles } from "../../hooks/useTheme";
import { radii } from "../../theme";

export const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: 6,
    paddingHorizontal: 14,
    paddingTop: 14,
    paddingBottom: 10,
    borderRadius: radii.card,
    backgroundColor: colors.highlightContainer,
  },
}));
