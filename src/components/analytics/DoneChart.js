import { View } from "react-native";
import Svg, { Rect } from "react-native-svg";
import { formatDate } from "../../domain/dateFormats";
import { formatSpanDate } from "../../domain/weeks/analyticsText";
import { formatWeekDates } from "../../domain/weeks/log";
import {
  describeZoneCounts,
  stackZoneValues,
} from "../../domain/weeks/statistics";
import { ZONES, ZONE_LABELS } from "../../domain/zones";
import { useCalendar } from "../../hooks/useCalendar";
import { useLayout } from "../../hooks/useLayout";
import { useTheme } from "../../hooks/useTheme";
import { Text } from "../common/Text";
import { ChartCard } from "./ChartCard";
import { ZoneSwatch } from "./ZoneSwatch";
import { useStyles } from "./DoneChart.styles";

const MAX_BAR_HEIGHT = 116;
const MIN_BAR_HEIGHT = 2;
const SEGMENT_GAP = 1.5;
const MAX_BAR_WIDTH = 22;
const MAX_TOTAL_BAR_WIDTH = 208;
// With more columns than these, only the highest shows its count, and only the ends their dates.
const MAX_COLUMNS_WITH_COUNTS = 13;
const MAX_COLUMNS_WITH_DATES = 9;
const MAX_COMPACT_COLUMNS_WITH_DATES = 6;

function ChartLabel(props) {
  const styles = useStyles();
  return (
    <Text
      variant="chip"
      color="secondaryText"
      maxFontSizeMultiplier={1.2}
      style={styles.label}
      {...props}
    />
  );
}

function StackedBar({ zoneCounts, width, height }) {
  const styles = useStyles();
  const { colors, zones } = useTheme();
  const segments = stackZoneValues(zoneCounts, height, SEGMENT_GAP);
  return (
    <View style={[styles.bar, { borderRadius: width / 4 }]}>
      <Svg width={width} height={height}>
        {segments.length === 0 && (
          <Rect width={width} height={height} fill={colors.outline} />
        )}
        {segments.map(({ zone, offset, length }) => (
          <Rect
            key={zone}
            y={height - offset - length}
            width={width}
            height={length}
            fill={zones[zone].fill}
          />
        ))}
      </Svg>
    </View>
  );
}

/** Returns the day of `startDate`, with its month unless `previousColumn` starts in the same one. */
function formatColumnDate({ startDate }, previousColumn, locale) {
  const isSameMonth =
    previousColumn?.startDate.slice(0, 7) === startDate.slice(0, 7);
  return formatDate(startDate, locale, {
    day: "numeric",
    month: isSameMonth ? undefined : "short",
  });
}

function describeColumn(column, isAverage, calendar) {
  return [
    formatWeekDates(column, calendar),
    `${column.doneCount} done${isAverage ? " a week" : ""}`,
    describeZoneCounts(column.zoneCounts),
  ]
    .filter(Boolean)
    .join(", ");
}

function ZoneLegend() {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.legend}>
      {ZONES.map((zone) => (
        <View key={zone} style={styles.legendItem}>
          <ZoneSwatch zone={zone} />
          <Text variant="chip" color="secondaryText">
            {ZONE_LABELS[zone].shortName}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** Stacked bars of the done tasks per zone and week. A screen reader reads each bar. */
export function DoneChart({ analytics }) {
  const styles = useStyles();
  const calendar = useCalendar();
  const { isCompact } = useLayout();
  const { columns, weeksPerColumn, startDate, endDate } = analytics;
  const isAverage = weeksPerColumn > 1;
  const hasColumnCounts = columns.length <= MAX_COLUMNS_WITH_COUNTS;
  const hasColumnDates =
    columns.length <=
    (isCompact ? MAX_COMPACT_COLUMNS_WITH_DATES : MAX_COLUMNS_WITH_DATES);
  const barWidth = Math.min(
    MAX_BAR_WIDTH,
    Math.floor(MAX_TOTAL_BAR_WIDTH / columns.length),
  );
  const counts = columns.map((column) => column.doneCount);
  const maxCount = Math.max(...counts);

  return (
    <ChartCard
      title="Done per week"
      caption={
        isAverage && `Each bar is the average of ${weeksPerColumn} weeks`
      }
    >
      <View>
        <View style={styles.columns}>
          {columns.map((column, index) => (
            <View
              key={column.startDate}
              accessible
              role="img"
              aria-label={describeColumn(column, isAverage, calendar)}
              style={styles.column}
            >
              {(hasColumnCounts || index === counts.lastIndexOf(maxCount)) && (
                <ChartLabel>{column.doneCount}</ChartLabel>
              )}
              <StackedBar
                zoneCounts={column.zoneCounts}
                width={barWidth}
                height={Math.max(
                  MIN_BAR_HEIGHT,
                  (MAX_BAR_HEIGHT * column.doneCount) / (maxCount || 1),
                )}
              />
              {hasColumnDates && (
                <ChartLabel>
                  {formatColumnDate(
                    column,
                    columns[index - 1],
                    calendar.locale,
                  )}
                </ChartLabel>
              )}
            </View>
          ))}
        </View>
        {!hasColumnDates && (
          <View aria-hidden style={styles.axis}>
            {[startDate, endDate].map((date) => (
              <ChartLabel key={date} style={styles.axisLabel}>
                {formatSpanDate(date, analytics, calendar.locale)}
              </ChartLabel>
            ))}
          </View>
        )}
      </View>
      <ZoneLegend />
    </ChartCard>
  );
}
