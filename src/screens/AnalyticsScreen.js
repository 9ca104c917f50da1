import { useState } from "react";
import { AnalyticsReport } from "../components/analytics/AnalyticsReport";
import { NavigationHeader } from "../components/common/Headers";
import { Notice } from "../components/common/Notice";
import { PillRadioGroup } from "../components/common/PillRadioGroup";
import { QueryStatus } from "../components/common/QueryStatus";
import { Screen, ScreenBody } from "../components/common/Screen";
import {
  ANALYTICS_RANGES,
  DEFAULT_RANGE_WEEK_COUNT,
} from "../domain/weeks/analytics";
import { useAnalytics } from "../hooks/useAnalytics";
import { useAppStore } from "../hooks/useApp";
import { useLayout } from "../hooks/useLayout";
import { useLastLockedWeek } from "../hooks/usePremium";

const RANGE_OPTIONS = ANALYTICS_RANGES.map(({ weekCount, label }) => ({
  value: weekCount,
  label,
}));

export function AnalyticsScreen({ navigation }) {
  const [weekCount, setWeekCount] = useState(DEFAULT_RANGE_WEEK_COUNT);
  const query = useAnalytics(weekCount);
  const { hasLargeText } = useLayout();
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
            <PillRadioGroup
              label="Range"
              hasTwoColumns={hasLargeText}
              options={RANGE_OPTIONS}
              value={weekCount}
              onChange={setWeekCount}
            />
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
        <QueryStatus query={query} subject="weeks" />
      )}
    </Screen>
  );
}
