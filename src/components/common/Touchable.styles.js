import { createThemedStyles } from "../../hooks/useTheme";

export const useStyles = createThemedStyles(() => ({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
}));
