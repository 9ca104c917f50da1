import { createThemedStyles } from "../../hooks/useTheme";
import { radii } from "../../theme";

export const useStyles = createThemedStyles(() => ({
  disc: {
    position: "absolute",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full,
  },
}));
