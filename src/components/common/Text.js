import { Text as NativeText } from "react-native";
import { useStyles } from "./Text.styles";

// The serif variants start large, so they grow less than body text under a large system font.
const MAX_FONT_SCALES = { title: 1.3, subtitle: 1.4, heading: 1.6 };

/** `variant` is a key of `typography`; `color` is a key of the theme's `colors`. */
export function Text({
  variant = "body",
  color,
  isCentered,
  isStruck,
  style,
  ...props
}) {
  const styles = useStyles();
  const defaultColor = variant in MAX_FONT_SCALES ? "primary" : "text";
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      style={[
        styles[variant],
        styles[color ?? defaultColor],
        isCentered && styles.centered,
        isStruck && styles.struck,
        style,
      ]}
      {...props}
    />
  );
}
