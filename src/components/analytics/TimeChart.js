import { View } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { formatMinutes } from "../../domain/dateFormats";
import { stackZoneValues, sumZoneValues } from "../../domain/weeks/statistics";
import { ZONES, ZONE_LABELS } from "../../domain/zones";
import { useTheme } from "../../hooks/useTheme";
import { Text } from "../common/Text";
import { ChartCard } from "./ChartCard";
import { ZoneSwatch } from "./ZoneSwatch";
import { useStyles } from "./TimeChart.styles";

const TITLE = "Estimated time by zone";
const RING_SIZE = 116;
const RING_WIDTH = 16;
const RING_RADIUS = (RING_SIZE - RING_WIDTH) / 2;
const RING_CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;
const SEGMENT_GAP = 2;

/** Returns "45 min", "2.5 h" or "52 h", which fit inside the ring. */
function formatTotalTime(minutes) {
  if (minutes < 60) return formatMinutes(minutes);
  const hours = minutes / 60;
  return `${hours.toLocaleString(undefined, { maximumFractionDigits: hours < 10 ? 1 : 0 })} h`;
}

function Ring({ zoneMinutes }) {
  const { zones } = useTheme();
  const segments = stackZoneValues(
    zoneMinutes,
    RING_CIRCUMFERENCE,
    SEGMENT_GAP,
  );
  const origin = -RING_SIZE / 2;
  return (
    <Svg
      width={RING_SIZE}
      height={RING_SIZE}
      viewBox={`${origin} ${origin} ${RING_SIZE} ${RING_SIZE}`}
    >
      {segments.map(({ zone, offset, length }) => (
        <Circle
          key={zone}
          r={RING_RADIUS}
          transform={`rotate(${(360 * offset) / RING_CIRCUMFERENCE - 90})`}
          stroke={zones[zone].fill}
          strokeWidth={RING_WIDTH}
          strokeDasharray={[length, RING_CIRCUMFERENCE]}
          fill="none"
        />
      ))}
    </Svg>
  );
}

/** Each zone's share of the step estimates of the done tasks. */
export function TimeChart({ zoneMinutes }) {
  const styles = useStyles();
  const totalMinutes = sumZoneValues(zoneMinutes);
  const formatShare = (zone) =>
    `${Math.round((100 * zoneMinutes[zone]) / totalMinutes)}%`;

  if (totalMinutes === 0)
    return (
      <ChartCard
        title={TITLE}
        caption="No estimates here yet. Finish a task whose steps have minutes to see where the hours go."
      />
    );

  const zoneDescriptions = ZONES.map(
    (zone) => `${ZONE_LABELS[zone].shortName} ${formatShare(zone)}`,
  );
  return (
    <ChartCard title={TITLE}>
      <View
        accessible
        role="img"
        aria-label={`${formatMinutes(totalMinutes)} in all: ${zoneDescriptions.join(", ")}`}
        style={styles.chart}
      >
        <View style={styles.ring}>
          <Ring zoneMinutes={zoneMinutes} />
          <Text
            variant="heading"
            maxFontSizeMultiplier={1}
            style={styles.total}
          >
            {formatTotalTime(totalMinutes)}
          </Text>
        </View>
        <View style={styles.legend}>
          {ZONES.map((zone) => (
            <View key={zone} style={styles.legendRow}>
              <ZoneSwatch zone={zone} />
              <Text variant="callout" style={styles.zoneName}>
                {ZONE_LABELS[zone].shortName}
              </Text>
              <Text variant="callout">{formatShare(zone)}</Text>
            </View>
          ))}
        </View>
      </View>
    </ChartCard>
  );
}
