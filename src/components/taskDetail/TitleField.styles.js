import { createThemedStyles } from "../../hooks/useTheme";
import { sizes, typography } from "../../theme";

export const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: "row", alignItems: "flex-start", gap: 6 },
  circle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    justifyContent: "center",
  },
  field: { flex: 1 },
  title: {
    ...typography.subtitle,
    minHeight: sizes.touchTarget,
    paddingVertical: 5,
    color: colors.primary,
  },
  longTitle: typography.heading,
  doneTitle: { color: colors.secondaryText },
}));
