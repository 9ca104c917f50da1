import { createThemedStyles } from "../../hooks/useTheme";
import { radii } from "../../theme";

export const useStyles = createThemedStyles(() => ({
  disc: {
    position: "absolute",
    inset: "15%",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full,
  },
}));
