import { useCallback, useMemo } from "react";
import { FlatList, View } from "react-native";
import { isWeekLocked } from "../../domain/premium";
import { addMonthLabels } from "../../domain/weeks/log";
import { useCalendar } from "../../hooks/useCalendar";
import { useLastLockedWeek } from "../../hooks/usePremium";
import { useSyncRefreshControl } from "../../hooks/useSyncRefreshControl";
import { SectionLabel } from "../common/Headers";
import { EmptyLog } from "./EmptyLog";
import { LockedWeekCard, WeekCard } from "./WeekCard";
import { useStyles } from "./WeekList.styles";

/** The week summaries `weeks`, newest first, under their months. */
export function WeekList({ weeks, ...listProps }) {
  const styles = useStyles();
  const calendar = useCalendar();
  const lastLockedWeek = useLastLockedWeek();
  const refreshControl = useSyncRefreshControl();
  const labelledWeeks = useMemo(
    () => addMonthLabels(weeks, calendar),
    [weeks, calendar],
  );

  const renderWeek = useCallback(
    ({ item: week }) => (
      <View style={styles.item}>
        {week.monthLabel && (
          <View style={styles.month}>
            <SectionLabel>{week.monthLabel}</SectionLabel>
          </View>
        )}
        {isWeekLocked(week, lastLockedWeek) ? (
          <LockedWeekCard week={week} />
        ) : (
          <WeekCard week={week} />
        )}
      </View>
    ),
    [styles, lastLockedWeek],
  );

  return (
    <FlatList
      data={labelledWeeks}
      renderItem={renderWeek}
      windowSize={5}
      onEndReachedThreshold={0.3}
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
      ListEmptyComponent={EmptyLog}
      {...listProps}
    />
  );
}
