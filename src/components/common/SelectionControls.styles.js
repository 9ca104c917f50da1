import { createThemedStyles } from "../../hooks/useTheme";
import { sizes } from "../../theme";

export const useStyles = createThemedStyles(() => ({
  target: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
}));
