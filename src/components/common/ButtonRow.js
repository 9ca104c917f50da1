import { Children } from "react";
import { View } from "react-native";
import { useLayout } from "../../hooks/useLayout";
import { useStyles } from "./ButtonRow.styles";

/** Lays buttons out side by side, and stacks them when their labels do not fit, unless `isEven` makes them equal. */
export function ButtonRow({ isEven = false, children }) {
  const styles = useStyles();
  const { hasLargeText } = useLayout();
  const buttons = Children.toArray(children);
  const minWidth = `${Math.floor(80 / buttons.length)}%`;
  return (
    <View style={styles.row}>
      {buttons.map((button) => (
        <View
          key={button.key}
          style={[
            styles.cell,
            isEven && !hasLargeText && styles.evenCell,
            { minWidth },
          ]}
        >
          {button}
        </View>
      ))}
    </View>
  );
}
