import { Platform } from "react-native";
import { useApp } from "../../hooks/useApp";
import { useStableCallback } from "../../hooks/useStableCallback";
import { useTheme } from "../../hooks/useTheme";
import { useStyles } from "./DateTimePicker.styles";

const IOS_DISPLAYS = { date: "inline", time: "spinner" };

/**
 * The system picker for a "date" or a "time", open while it is mounted. iOS draws it in place.
 * Android shows a dialog, and calls `onClose` when the dialog ends.
 */
export function DateTimePicker({
  mode,
  value,
  minimumDate,
  onChange,
  onClose,
}) {
  const styles = useStyles();
  const { services } = useApp();
  const { colors } = useTheme();

  // A new handler identity would make Android reopen the dialog and reset its selection.
  const handleDismiss = useStableCallback(onClose);
  const handleValueChange = useStableCallback((event, date) => {
    if (Platform.OS === "android") onClose();
    onChange(date);
  });

  return (
    <services.DateTimePicker
      mode={mode}
      display={Platform.OS === "ios" ? IOS_DISPLAYS[mode] : "default"}
      value={value}
      minimumDate={minimumDate}
      accentColor={colors.highlight}
      onValueChange={handleValueChange}
      onDismiss={handleDismiss}
      style={styles.picker}
    />
  );
}
