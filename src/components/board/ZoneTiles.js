import { memo } from "react";
import { View } from "react-native";
import { ZONES, ZONE_LABELS } from "../../domain/zones";
import { useLayout } from "../../hooks/useLayout";
import { useTheme } from "../../hooks/useTheme";
import { Icon } from "../common/Icon";
import { ProgressBar } from "../common/ProgressBar";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";
import { useStyles } from "./ZoneTiles.styles";

// Four tiles share one row, so their text cannot grow much. The page heading repeats the zone's name.
const MAX_FONT_SCALE = 1.1;

const ZoneTile = memo(function ZoneTile({
  zone,
  doneCount,
  totalCount,
  addedCount,
  isSelected,
  onSelect,
}) {
  const styles = useStyles();
  const { isCompact } = useLayout();
  const { colors, zones } = useTheme();
  const { icon, text, container } = zones[zone];
  const { shortName } = ZONE_LABELS[zone];
  const color = isSelected ? colors.onPrimary : text;
  const digitCount = `${doneCount}${totalCount}`.length;
  const hasRoomForIcon = digitCount <= (isCompact ? 2 : 3);
  const hasRoomForLargeCount = digitCount <= (isCompact ? 5 : 6);

  return (
    <Touchable
      role="tab"
      label={`${shortName}, ${doneCount} of ${totalCount} done${addedCount > 0 ? `, ${addedCount} new` : ""}`}
      aria-selected={isSelected}
      onPress={() => onSelect(zone)}
      style={[
        styles.tile,
        isCompact && styles.compactTile,
        { backgroundColor: isSelected ? text : container },
      ]}
    >
      <View style={styles.countRow}>
        <Text
          variant="heading"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[{ color }, !hasRoomForLargeCount && styles.smallCount]}
        >
          {doneCount}
          <Text
            variant="caption"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={{ color }}
          >
            /{totalCount}
          </Text>
        </Text>
        {hasRoomForIcon && <Icon name={icon} size={14} color={color} />}
      </View>
      <Text
        variant="chip"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[styles.name, { color }]}
      >
        {shortName}
      </Text>
      <ProgressBar
        progress={totalCount === 0 ? 0 : doneCount / totalCount}
        color={color}
      />
      {addedCount > 0 && (
        <View style={styles.badge}>
          <Text
            variant="chip"
            color="onPrimary"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            +{addedCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
});

/** `groups` is the result of `groupTasksByZone`. */
export function ZoneTiles({
  groups,
  addedCounts = {},
  selectedZone,
  onSelect,
}) {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label="Zones" style={styles.row}>
      {ZONES.map((zone) => (
        <ZoneTile
          key={zone}
          zone={zone}
          doneCount={groups[zone].doneCount}
          totalCount={groups[zone].tasks.length}
          addedCount={addedCounts[zone]}
          isSelected={zone === selectedZone}
          onSelect={onSelect}
        />
      ))}
    </View>
  );
}
