import { createThemedStyles } from "../../hooks/useTheme";

export const useStyles = createThemedStyles(() => ({
  label: { flexShrink: 1 },
}));
