import { useState } from "react";
import { AnalyticsReport } from "../components/analytics/AnalyticsReport";
import { RangeSelector } from "../components/analytics/RangeSelector";
import { NavigationHeader } from "../components/common/Headers";
import { Notice } from "../components/common/Notice";
import { Screen, ScreenBody } from "../components/common/Screen";
import { QueryStatus } from "../components/log/QueryStatus";
import { DEFAULT_RANGE_WEEK_COUNT } from "../domain/weeks/analytics";
import { useAnalytics } from "../hooks/useAnalytics";
import { useAppStore } from "../hooks/useApp";
import { useLastLockedWeek } from "../hooks/usePremium";

export function AnalyticsScreen({ navigation }) {
  const [weekCount, setWeekCount] = useState(DEFAULT_RANGE_WEEK_COUNT);
  const query = useAnalytics(weekCount);
  const hasClosedWeeks = useAppStore("board", (state) =>
    Boolean(state.lastClosedWeek),
  );
  const hasLockedWeeks = useLastLockedWeek() !== null;

  return (
    <Screen>
      <NavigationHeader title="Analytics" />
      {query.data ? (
        <ScreenBody>
          {hasClosedWeeks && (
            <RangeSelector value={weekCount} onChange={setWeekCount} />
          )}
          {hasLockedWeeks && weekCount > 1 && (
            <Notice
              icon="lock"
              message="Premium adds your older weeks."
              onPress={() =>
                navigation.navigate("Paywall", { feature: "archive" })
              }
            />
          )}
          <AnalyticsReport analytics={query.data} />
        </ScreenBody>
      ) : (
        <QueryStatus query={query} />
      )}
    </Screen>
  );
}
