import { Children } from "react";
import { View } from "react-native";
import { useStyles } from "./ButtonRow.styles";

/** Lays buttons out side by side, and stacks them when their labels do not fit. */
export function ButtonRow({ children }) {
  const styles = useStyles();
  const buttons = Children.toArray(children);
  const minWidth = `${Math.floor(80 / buttons.length)}%`;
  return (
    <View style={styles.row}>
      {buttons.map((button) => (
        <View key={button.key} style={[styles.cell, { minWidth }]}>
          {button}
        </View>
      ))}
    </View>
  );
}
