import { Children } from "react";
import { View } from "react-native";
import { useStyles } from "./PillRow.styles";

/** Stretches pill buttons across the width, and wraps those that do not fit. */
export function PillRow({ hasTwoColumns = false, style, children, ...props }) {
  const styles = useStyles();
  return (
    <View style={[styles.row, style]} {...props}>
      {Children.toArray(children).map((button) => (
        <View
          key={button.key}
          style={[styles.cell, hasTwoColumns && styles.halfCell]}
        >
          {button}
        </View>
      ))}
    </View>
  );
}
