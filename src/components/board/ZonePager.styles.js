import { StyleSheet } from "react-native";
import { createThemedStyles } from "../../hooks/useTheme";
import { spacing } from "../../theme";

export const useStyles = createThemedStyles(({ colors }) => ({
  page: { height: "100%" },
  matrix: { flex: 1, flexDirection: "row", flexWrap: "wrap" },
  quadrant: {
    width: "50%",
    height: "50%",
    paddingTop: spacing.sm,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.outline,
  },
  marker: { position: "absolute", top: 0, left: 0, right: 0, height: 2 },
}));
