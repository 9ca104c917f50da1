import { Platform, TextInput as NativeTextInput } from "react-native";
import { useTheme } from "../../hooks/useTheme";
import { maxFontScales } from "../../theme";
import { useStyles } from "./TextInput.styles";

/** An input with the theme's font and colors and no frame. */
export function TextInput({ label, style, ...props }) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  return (
    <NativeTextInput
      aria-label={label}
      maxFontSizeMultiplier={maxFontScales.body}
      placeholderTextColor={colors.secondaryText}
      cursorColor={colors.highlight}
      selectionHandleColor={colors.highlight}
      // iOS derives the caret and a translucent selection from this color; Android paints it opaque.
      selectionColor={
        Platform.OS === "ios" ? colors.highlight : colors.selection
      }
      keyboardAppearance={isDark ? "dark" : "light"}
      style={[styles.input, props.multiline && styles.multiline, style]}
      {...props}
    />
  );
}
