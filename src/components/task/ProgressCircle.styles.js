import { createThemedStyles } from "../../hooks/useTheme";
import { radii } from "../../theme";

export const useStyles = createThemedStyles(() => ({
  ring: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full,
  },
  drawing: { position: "absolute" },
}));
