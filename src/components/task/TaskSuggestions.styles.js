import { createThemedStyles } from "../../hooks/useTheme";

export const useStyles = createThemedStyles(() => ({
  row: { flexDirection: "row", flexWrap: "wrap", columnGap: 6 },
  action: { flexGrow: 1, minWidth: "24%" },
}));
