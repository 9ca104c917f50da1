import { createThemedStyles } from "../../hooks/useTheme";
import { radii, spacing } from "../../theme";

export const useStyles = createThemedStyles(({ colors }) => ({
  cells: { flexDirection: "row", gap: spacing.sm },
  cell: {
    flex: 1,
    minHeight: 60,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.outlineStrong,
    backgroundColor: colors.surface,
  },
  focusedCell: { borderWidth: 2, borderColor: colors.primary },
  invalidCell: { borderColor: colors.danger },
  // iOS delivers no touches to a view with an opacity of 0.01 or less.
  input: {
    position: "absolute",
    width: "100%",
    height: "100%",
    opacity: 0.02,
    color: colors.surface,
  },
}));
