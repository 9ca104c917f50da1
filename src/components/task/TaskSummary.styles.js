import { createThemedStyles } from "../../hooks/useTheme";

export const useStyles = createThemedStyles(() => ({
  summary: { flexShrink: 1, gap: 5 },
}));
