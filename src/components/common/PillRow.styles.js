import { createThemedStyles } from "../../hooks/useTheme";
import { spacing } from "../../theme";

export const useStyles = createThemedStyles(() => ({
  row: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.xs },
  cell: { flexGrow: 1, maxWidth: "100%" },
  halfCell: { flexBasis: "40%" },
}));
