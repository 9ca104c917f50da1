import { useState } from "react";
import { Button } from "../components/common/Button";
import { ButtonRow } from "../components/common/ButtonRow";
import { TitleHeader } from "../components/common/Headers";
import { QueryStatus } from "../components/common/QueryStatus";
import { Screen } from "../components/common/Screen";
import { ExportWinsSheet } from "../components/log/ExportWinsSheet";
import { WeekList } from "../components/log/WeekList";
import { formatCount } from "../domain/text";
import { useLog } from "../hooks/useClosedWeeks";

function describeTotals({ weekCount, doneCount }) {
  return `${formatCount(weekCount, "week")} · ${doneCount.toLocaleString()} done`;
}

export function LogScreen({ navigation }) {
  const query = useLog();
  const log = query.data;
  const [isExporting, setIsExporting] = useState(false);

  const buttons = (
    <ButtonRow>
      <Button
        variant="secondary"
        icon="bar-chart-2"
        label="Analytics"
        onPress={() => navigation.navigate("Analytics")}
      />
      <Button
        variant="secondary"
        icon="share"
        label="Export wins"
        onPress={() => setIsExporting(true)}
      />
    </ButtonRow>
  );

  return (
    <Screen>
      <TitleHeader
        overline={log?.weekCount > 0 ? describeTotals(log) : "Your weeks"}
        title="Log"
      />
      {log ? (
        <>
          <WeekList
            weeks={log.weeks}
            ListHeaderComponent={buttons}
            onEndReached={query.loadNextPage}
          />
          {isExporting && (
            <ExportWinsSheet
              closedWeeks={log.weeks}
              onClose={() => setIsExporting(false)}
            />
          )}
        </>
      ) : (
        <QueryStatus query={query} subject="weeks" />
      )}
    </Screen>
  );
}
