import { createThemedStyles } from "../../hooks/useTheme";

export const useStyles = createThemedStyles(() => ({
  swatch: { width: 9, height: 9, borderRadius: 3 },
}));
