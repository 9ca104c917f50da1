import { createThemedStyles } from "../../hooks/useTheme";

export const useStyles = createThemedStyles(({ colors }) => ({
  scrim: {
    position: "absolute",
    inset: 0,
    overflow: "hidden",
    backgroundColor: colors.scrim,
  },
  container: { flex: 1 },
  backdrop: { flexGrow: 1 },
}));
