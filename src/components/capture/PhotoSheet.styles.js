import { createThemedStyles } from "../../hooks/useTheme";
import { radii } from "../../theme";

export const useStyles = createThemedStyles(({ colors }) => ({
  frame: { borderRadius: radii.card, backgroundColor: colors.surface },
}));
