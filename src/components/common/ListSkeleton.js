import { View } from "react-native";
import { Card } from "./Card";
import { useStyles } from "./ListSkeleton.styles";

const LABEL_WIDTHS = ["70%", "50%", "60%"];

/** Three placeholder cards for a list that is loading. `label` is for screen readers. */
export function ListSkeleton({ label }) {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.list}>
      {LABEL_WIDTHS.map((width) => (
        <Card key={width} style={styles.card}>
          <View style={[styles.placeholder, { width }]} />
          <View style={[styles.placeholder, styles.captionPlaceholder]} />
        </Card>
      ))}
    </View>
  );
}
