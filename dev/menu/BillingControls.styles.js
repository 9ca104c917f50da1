import { createThemedStyles } from "../../src/hooks/useTheme";
import { spacing } from "../../src/theme";

export const useStyles = createThemedStyles(() => ({
  pills: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: spacing.sm,
    marginTop: spacing.xs,
  },
}));
