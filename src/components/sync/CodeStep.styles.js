import { createThemedStyles } from "../../hooks/useTheme";
import { sizes } from "../../theme";

export const useStyles = createThemedStyles(() => ({
  countdown: { minHeight: sizes.touchTarget, justifyContent: "center" },
}));
