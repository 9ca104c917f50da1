import { createThemedStyles } from "../../hooks/useTheme";
import { spacing } from "../../theme";

export const useStyles = createThemedStyles(() => ({
  row: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.xs },
  option: { flexGrow: 1 },
}));
