import { createThemedStyles } from "../../hooks/useTheme";

export const useStyles = createThemedStyles(() => ({
  screens: { flex: 1 },
}));
