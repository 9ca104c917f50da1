import { View } from "react-native";
import { ZONES, ZONE_LABELS } from "../../domain/zones";
import { useLayout } from "../../hooks/useLayout";
import { useTheme } from "../../hooks/useTheme";
import { Icon } from "../common/Icon";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";
import { useStyles } from "./ZonePicker.styles";

export function ZonePicker({ value, onChange }) {
  const styles = useStyles();
  const { colors, zones } = useTheme();
  const { isCompact } = useLayout();
  return (
    <View role="radiogroup" aria-label="Zone" style={styles.row}>
      {ZONES.map((zone) => {
        const isSelected = zone === value;
        const { icon, text, container } = zones[zone];
        const color = isSelected ? colors.onPrimary : text;
        return (
          <Touchable
            key={zone}
            role="radio"
            label={ZONE_LABELS[zone].shortName}
            aria-checked={isSelected}
            onPress={() => onChange(zone)}
            style={[
              styles.option,
              isCompact && styles.compactOption,
              { backgroundColor: isSelected ? text : container },
            ]}
          >
            <Icon name={icon} size={13} color={color} />
            <Text variant="chip" style={[styles.label, { color }]}>
              {ZONE_LABELS[zone].shortName}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
