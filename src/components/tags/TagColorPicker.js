import { View } from "react-native";
import { TAG_COLORS } from "../../domain/tags";
import { Icon } from "../common/Icon";
import { Touchable } from "../common/Touchable";
import { useStyles } from "./TagColorPicker.styles";

export function TagColorPicker({ label, value, onChange }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {TAG_COLORS.map(({ name, color }) => {
        const isSelected = color === value;
        return (
          <Touchable
            key={color}
            role="radio"
            label={name}
            aria-checked={isSelected}
            onPress={() => onChange(color)}
            style={styles.option}
          >
            <View style={[styles.ring, isSelected && styles.selectedRing]}>
              <View style={[styles.swatch, { backgroundColor: color }]}>
                {isSelected && (
                  <Icon name="check" size={18} color="background" />
                )}
              </View>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
