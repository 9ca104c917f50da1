import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { ZONES, Zone } from "../../domain/zones";
import { useTheme } from "../../hooks/useTheme";

const QUADRANT_PATHS = {
  [Zone.CRITICAL]: "M48 0V48H0A48 48 0 0 1 48 0Z",
  [Zone.STRATEGIC]: "M52 0A48 48 0 0 1 100 48H52Z",
  [Zone.DEMANDS]: "M0 52H48V100A48 48 0 0 1 0 52Z",
  [Zone.DRAINS]: "M52 52H100V94A6 6 0 0 1 94 100H52Z",
};

export function Logo({ size = 100 }) {
  const { zones } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        {ZONES.map((zone) => (
          <Path key={zone} d={QUADRANT_PATHS[zone]} fill={zones[zone].fill} />
        ))}
      </Svg>
    </View>
  );
}
