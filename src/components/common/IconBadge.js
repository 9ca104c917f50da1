import { View } from "react-native";
import { useTheme } from "../../hooks/useTheme";
import { Icon } from "./Icon";
import { useStyles } from "./IconBadge.styles";

/** An icon on a tile tinted by `zone`, or by `tone`: "highlight", "danger", "warning" or "success". */
export function IconBadge({ icon, tone, zone, size = 44 }) {
  const styles = useStyles();
  const { colors, zones } = useTheme();
  const backgroundColor =
    zones[zone]?.container ??
    colors[`${tone}Container`] ??
    colors.surfaceVariant;
  return (
    <View
      style={[
        styles.badge,
        { width: size, height: size, borderRadius: size / 3, backgroundColor },
      ]}
    >
      <Icon
        name={icon}
        size={Math.round(size * 0.42)}
        color={zones[zone]?.text ?? tone}
      />
    </View>
  );
}
