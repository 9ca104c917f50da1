import { View } from "react-native";
import { Icon } from "../components/common/Icon";
import { Text } from "../components/common/Text";
import { Touchable } from "../components/common/Touchable";
import { useAppStore } from "../hooks/useApp";
import { maxFontScales } from "../theme";
import { useStyles } from "./TabBar.styles";

const TAB_ICONS = {
  Board: "grid",
  Capture: "edit-3",
  Log: "book-open",
  Settings: "sliders",
};

function TabButton({ name, isSelected, hasBadge, onPress }) {
  const styles = useStyles();
  const color = isSelected ? "primary" : "secondaryText";
  return (
    <Touchable
      role="tab"
      label={hasBadge ? `${name}, captures waiting` : name}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.iconFrame, isSelected && styles.selectedIconFrame]}>
        <Icon name={TAB_ICONS[name]} color={color} />
        {hasBadge && <View style={styles.badge} />}
      </View>
      <Text
        variant="chip"
        color={color}
        maxFontSizeMultiplier={maxFontScales.header}
        style={isSelected && styles.selectedLabel}
      >
        {name}
      </Text>
    </Touchable>
  );
}

export function TabBar({ state, navigation, insets }) {
  const styles = useStyles();
  const hasCaptures = useAppStore(
    "capture",
    ({ captures }) => captures.length > 0,
  );
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ key, name }, index) => (
        <TabButton
          key={key}
          name={name}
          isSelected={index === state.index}
          hasBadge={name === "Capture" && hasCaptures}
          onPress={() => navigation.navigate(name)}
        />
      ))}
    </View>
  );
}
