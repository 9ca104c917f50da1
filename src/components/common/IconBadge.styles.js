import { createThemedStyles } from "../../hooks/useTheme";

export const useStyles = createThemedStyles(() => ({
  badge: { alignItems: "center", justifyContent: "center" },
}));
