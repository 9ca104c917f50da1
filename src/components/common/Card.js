import { View } from "react-native";
import { useStyles } from "./Card.styles";

export function Card({ isPadded = true, style, ...props }) {
  const styles = useStyles();
  return (
    <View style={[styles.card, isPadded && styles.padded, style]} {...props} />
  );
}
