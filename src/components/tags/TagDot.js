import { View } from "react-native";
import { useStyles } from "./TagDot.styles";

export function TagDot({ color }) {
  const styles = useStyles();
  return <View style={[styles.dot, { backgroundColor: color }]} />;
}
