import { createThemedStyles } from "../../hooks/useTheme";
import { spacing } from "../../theme";

export const useStyles = createThemedStyles(() => ({
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: 6,
    marginTop: -spacing.sm,
    paddingHorizontal: 14,
    paddingBottom: spacing.sm,
  },
  action: { flexGrow: 1 },
}));
