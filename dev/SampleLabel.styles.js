import { createThemedStyles } from "../src/hooks/useTheme";

export const useStyles = createThemedStyles(() => ({
  container: {
    position: "absolute",
    left: 0,
    right: 0,
    alignItems: "center",
    pointerEvents: "none",
  },
}));
