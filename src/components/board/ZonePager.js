import { useCallback, useDeferredValue, useLayoutEffect, useRef } from "react";
import { ScrollView, View, useWindowDimensions } from "react-native";
import { ZONES, ZONE_LABELS } from "../../domain/zones";
import { useLayout } from "../../hooks/useLayout";
import { useTheme } from "../../hooks/useTheme";
import { useStyles } from "./ZonePager.styles";

function ZoneMatrix({ selectedZone, renderPage }) {
  const styles = useStyles();
  const { zones } = useTheme();
  return (
    <View style={styles.matrix}>
      {ZONES.map((zone) => (
        <View
          key={zone}
          role="region"
          aria-label={ZONE_LABELS[zone].name}
          style={styles.quadrant}
        >
          {renderPage(zone)}
          {zone === selectedZone && (
            <View
              style={[styles.marker, { backgroundColor: zones[zone].text }]}
            />
          )}
        </View>
      ))}
    </View>
  );
}

function SwipeablePages({ selectedZone, onSelect, renderPage }) {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const scrollViewRef = useRef(null);
  const swipedZoneRef = useRef(null);
  // A background render follows each change of selection; the first one mounts the other pages.
  const settledZone = useDeferredValue(selectedZone, null);

  const scrollToSelectedZone = useCallback(() => {
    scrollViewRef.current?.scrollTo({
      x: ZONES.indexOf(selectedZone) * width,
      animated: false,
    });
  }, [selectedZone, width]);

  useLayoutEffect(() => {
    // A selection made by a swipe must not interrupt that swipe.
    if (swipedZoneRef.current !== selectedZone) scrollToSelectedZone();
    swipedZoneRef.current = null;
  }, [selectedZone, scrollToSelectedZone]);

  function handleScroll({ nativeEvent: { contentOffset, layoutMeasurement } }) {
    const zone = ZONES[Math.round(contentOffset.x / layoutMeasurement.width)];
    if (!zone || zone === selectedZone) return;
    swipedZoneRef.current = zone;
    onSelect(zone);
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={32}
      onScroll={handleScroll}
      onContentSizeChange={scrollToSelectedZone}
    >
      {ZONES.map((zone) => (
        <View
          key={zone}
          role="region"
          aria-label={ZONE_LABELS[zone].name}
          style={[styles.page, { width }]}
        >
          {(settledZone !== null || zone === selectedZone) &&
            renderPage(zone, zone !== settledZone)}
        </View>
      ))}
    </ScrollView>
  );
}

/** Shows `renderPage(zone, isOffScreen)` for the four zones: swipeable on a phone, as a matrix on a tablet. */
export function ZonePager(props) {
  return useLayout().isTablet ? (
    <ZoneMatrix {...props} />
  ) : (
    <SwipeablePages {...props} />
  );
}
