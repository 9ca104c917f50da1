import { createThemedStyles } from "../../hooks/useTheme";
import { fonts, radii, spacing } from "../../theme";

export const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: "row", gap: spacing.sm },
  tile: {
    flex: 1,
    paddingHorizontal: 10,
    paddingTop: spacing.sm,
    paddingBottom: 10,
    borderRadius: radii.tile,
  },
  compactTile: { paddingHorizontal: 5 },
  countRow: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
  },
  smallCount: { fontSize: 15 },
  name: { marginBottom: 6, fontFamily: fonts.semibold },
  badge: {
    position: "absolute",
    top: -9,
    right: -spacing.xs,
    paddingHorizontal: 6,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.primary,
  },
}));
