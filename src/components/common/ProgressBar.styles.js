import { createThemedStyles } from "../../hooks/useTheme";
import { radii } from "../../theme";

export const useStyles = createThemedStyles(() => ({
  bar: { height: 5, overflow: "hidden", borderRadius: radii.full },
  layer: { position: "absolute", inset: 0, borderRadius: radii.full },
  track: { opacity: 0.24 },
}));
