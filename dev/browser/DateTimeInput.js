import { format } from "date-fns/format";
import { parse } from "date-fns/parse";
import { useTheme } from "../../src/hooks/useTheme";
import { fonts, radii, spacing, typography } from "../../src/theme";

const VALUE_FORMATS = { date: "yyyy-MM-dd", time: "HH:mm" };

/** An HTML input with the props of the native date and time picker. */
export function DateTimeInput({ mode, value, minimumDate, onValueChange }) {
  const { colors, isDark } = useTheme();
  const style = {
    padding: spacing.lg,
    border: `1px solid ${colors.primary}`,
    borderRadius: radii.card,
    background: colors.surface,
    color: colors.text,
    colorScheme: isDark ? "dark" : "light",
    font: `${typography.body.fontSize}px ${fonts.regular}`,
  };

  function handleChange(event) {
    if (event.target.checkValidity())
      onValueChange(
        event,
        parse(event.target.value, VALUE_FORMATS[mode], value),
      );
  }

  return (
    <input
      required
      type={mode}
      aria-label={`Pick a ${mode}`}
      defaultValue={format(value, VALUE_FORMATS[mode])}
      min={minimumDate && format(minimumDate, VALUE_FORMATS.date)}
      max="9999-12-31"
      onChange={handleChange}
      style={style}
    />
  );
}
