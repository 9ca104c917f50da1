import { View } from "react-native";
import Svg, { Rect } from "react-native-svg";
import { ZONES, ZONE_LABELS } from "../../domain/zones";
import { useTheme } from "../../hooks/useTheme";
import { maxFontScales } from "../../theme";
import { Text } from "../common/Text";
import { useStyles } from "./BarList.styles";

const BAR_HEIGHT = 8;
const MAX_SHORT_NAME_LENGTH = 12;

/** A horizontal bar for each of `items`, `{ id, name, color, count }`. `unit` is read after a count. */
export function BarList({ items, unit }) {
  const styles = useStyles();
  const maxCount = Math.max(...items.map((item) => item.count));
  const hasLongName = items.some(
    (item) => item.name.length > MAX_SHORT_NAME_LENGTH,
  );
  return (
    <View style={styles.list}>
      {items.map(({ id, name, color, count }) => (
        <View
          key={id}
          accessible
          role="img"
          aria-label={`${name}, ${count} ${unit}`}
          style={styles.row}
        >
          <Text
            variant="callout"
            maxFontSizeMultiplier={maxFontScales.header}
            numberOfLines={2}
            style={hasLongName ? styles.wideName : styles.name}
          >
            {name}
          </Text>
          <View style={styles.bar}>
            <Svg width="100%" height={BAR_HEIGHT}>
              <Rect
                width={`${(100 * count) / maxCount}%`}
                height={BAR_HEIGHT}
                rx={BAR_HEIGHT / 2}
                fill={color}
              />
            </Svg>
          </View>
          <Text
            variant="callout"
            maxFontSizeMultiplier={maxFontScales.header}
            style={styles.count}
          >
            {count.toLocaleString()}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function ZoneBarList({ zoneCounts, unit }) {
  const { zones } = useTheme();
  const items = ZONES.map((zone) => ({
    id: zone,
    name: ZONE_LABELS[zone].shortName,
    color: zones[zone].fill,
    count: zoneCounts[zone],
  }));
  return <BarList items={items} unit={unit} />;
}
