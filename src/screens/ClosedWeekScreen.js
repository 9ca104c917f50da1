import { useNavigation, useNavigationState } from "@react-navigation/native";
import { useMemo } from "react";
import { Button } from "../components/common/Button";
import { EmptyState } from "../components/common/EmptyState";
import { NavigationHeader } from "../components/common/Headers";
import { IconButton } from "../components/common/IconButton";
import { QueryStatus } from "../components/common/QueryStatus";
import { Screen, ScreenBody } from "../components/common/Screen";
import { ClosedBoard } from "../components/log/ClosedBoard";
import { ClosedTask } from "../components/log/ClosedTask";
import { isWeekLocked } from "../domain/premium";
import { formatWeekDates } from "../domain/weeks/log";
import { getSnapshotTagsById } from "../domain/weeks/snapshot";
import { useApp } from "../hooks/useApp";
import { useCalendar } from "../hooks/useCalendar";
import { useClosedWeek } from "../hooks/useClosedWeeks";
import { useLastLockedWeek } from "../hooks/usePremium";
import { shareClosedWeekWins } from "../store/winsActions";

function MissingWeek() {
  const navigation = useNavigation();
  return (
    <ScreenBody>
      <EmptyState
        icon="book-open"
        title="This week isn’t here"
        message="It may have been deleted, or it hasn’t synced to this phone yet."
      >
        <Button
          label="Open the Log"
          onPress={() => navigation.popTo("Tabs", { screen: "Log" })}
        />
      </EmptyState>
    </ScreenBody>
  );
}

function LockedWeek() {
  const navigation = useNavigation();
  return (
    <ScreenBody>
      <EmptyState
        icon="lock"
        tone="highlight"
        title="This week is locked"
        message="It’s kept safe, just as you left it. Premium opens every week you’ve ever finished."
      >
        <Button
          label="See Premium"
          onPress={() => navigation.navigate("Paywall", { feature: "archive" })}
        />
      </EmptyState>
    </ScreenBody>
  );
}

function UnlockedWeek({ week, taskId }) {
  const tagsById = useMemo(() => getSnapshotTagsById(week.snapshot), [week]);
  const task = week.snapshot.tasks.find(({ id }) => id === taskId);
  return task ? (
    <ClosedTask task={task} tagsById={tagsById} />
  ) : (
    <ClosedBoard week={week} tagsById={tagsById} />
  );
}

function HeaderButton({ weekId, taskId }) {
  const app = useApp();
  const navigation = useNavigation();
  const isOpenedFromWeek = useNavigationState(
    ({ routes }) => routes.at(-2)?.name === "ClosedWeek",
  );

  if (!taskId)
    return (
      <IconButton
        label="Export wins"
        icon="share"
        onPress={() => shareClosedWeekWins(app, weekId)}
      />
    );
  if (isOpenedFromWeek) return null;
  return (
    <IconButton
      label="See the whole week"
      icon="grid"
      onPress={() => navigation.replace("ClosedWeek", { weekId })}
    />
  );
}

/** Shows the closed week of `route.params.weekId`, or with `taskId` that task of the week. */
export function ClosedWeekScreen({ route }) {
  const { weekId, taskId } = route.params;
  const calendar = useCalendar();
  const lastLockedWeek = useLastLockedWeek();
  const query = useClosedWeek(weekId);
  const week = query.data;

  if (!week)
    return (
      <Screen isFullWidth>
        <NavigationHeader />
        {week === null ? (
          <MissingWeek />
        ) : (
          <QueryStatus query={query} subject="weeks" />
        )}
      </Screen>
    );

  const isLocked = isWeekLocked(week, lastLockedWeek);
  return (
    <Screen isFullWidth={!taskId}>
      <NavigationHeader title={formatWeekDates(week, calendar)}>
        {!isLocked && <HeaderButton weekId={weekId} taskId={taskId} />}
      </NavigationHeader>
      {isLocked ? <LockedWeek /> : <UnlockedWeek week={week} taskId={taskId} />}
    </Screen>
  );
}
