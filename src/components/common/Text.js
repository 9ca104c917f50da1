import { Text as NativeText } from "react-native";
import { maxFontScales } from "../../theme";
import { useStyles } from "./Text.styles";

const SERIF_VARIANTS = ["title", "subtitle", "heading"];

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
  const defaultColor = SERIF_VARIANTS.includes(variant) ? "primary" : "text";
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScales[variant] ?? maxFontScales.body}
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
