import { createThemedStyles } from "../../hooks/useTheme";
import { radii } from "../../theme";

export const useStyles = createThemedStyles(() => ({
  dot: { width: 12, height: 12, borderRadius: radii.full },
}));
