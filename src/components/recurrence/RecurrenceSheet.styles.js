import { createThemedStyles } from "../../hooks/useTheme";

export const useStyles = createThemedStyles(() => ({
  frequencies: { flexDirection: "row", flexWrap: "wrap", columnGap: 6 },
  frequency: { flexGrow: 1 },
  compactFrequency: { minWidth: "45%" },
}));
