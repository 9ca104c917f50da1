import { View } from "react-native";
import { useTheme } from "../../hooks/useTheme";
import { useStyles } from "./ZoneSwatch.styles";

export function ZoneSwatch({ zone }) {
  const styles = useStyles();
  const { fill } = useTheme().zones[zone];
  return <View style={[styles.swatch, { backgroundColor: fill }]} />;
}
