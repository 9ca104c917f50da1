import { createThemedStyles } from "../../hooks/useTheme";
import { fonts, typography } from "../../theme";

export const useStyles = createThemedStyles(({ colors }) => ({
  input: {
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
    color: colors.text,
    padding: 0,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multiline: { lineHeight: typography.body.lineHeight, verticalAlign: "top" },
}));
