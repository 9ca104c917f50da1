import { createThemedStyles } from "../../hooks/useTheme";
import { spacing } from "../../theme";

export const useStyles = createThemedStyles(() => ({
  toolbar: { flexGrow: 0, marginHorizontal: -spacing.lg },
  content: { flexGrow: 1, gap: 6, paddingHorizontal: spacing.lg },
  spacer: { flexGrow: 1 },
}));
