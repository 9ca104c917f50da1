import { useCallback, useEffect, useMemo, useState } from "react";
import { View } from "react-native";
import { BoardHeader } from "../components/board/BoardHeader";
import { BoardTaskCard } from "../components/board/BoardTaskCard";
import { BoardToolbar } from "../components/board/BoardToolbar";
import { CaptureBar } from "../components/board/CaptureBar";
import { EmptyBoard } from "../components/board/EmptyBoard";
import { TaskMenu } from "../components/board/TaskMenu";
import { UnsortedNotice } from "../components/board/UnsortedNotice";
import { ZonePage } from "../components/board/ZonePage";
import { ZonePager } from "../components/board/ZonePager";
import { ZoneTiles } from "../components/board/ZoneTiles";
import { OfflineBanner } from "../components/common/OfflineBanner";
import { Screen } from "../components/common/Screen";
import { CoverageCard } from "../components/filter/CoverageCard";
import { EmptyFilter } from "../components/filter/EmptyFilter";
import { WrapUpInvitation } from "../components/wrapUp/WrapUpInvitation";
import { groupTasksByZone } from "../domain/board";
import { Zone, mapZones } from "../domain/zones";
import { useApp, useAppStore } from "../hooks/useApp";
import { useScreenValue } from "../hooks/useScreenValue";
import { useSyncRefreshControl } from "../hooks/useSyncRefreshControl";
import { useFilteredBoardTasks } from "../hooks/useTasks";
import { clearAddedTasks, selectZone } from "../store/boardStore";
import { useStyles } from "./BoardScreen.styles";

export function BoardScreen({ navigation }) {
  const styles = useStyles();
  const app = useApp();
  const tasks = useScreenValue(useFilteredBoardTasks());
  const selectedZone = useAppStore("board", (state) => state.selectedZone);
  const addedTaskIds = useAppStore("board", (state) => state.addedTaskIds);
  const filterTagId = useAppStore("board", (state) => state.filterTagId);
  const refreshControl = useSyncRefreshControl();
  const [menuTaskId, setMenuTaskId] = useState(null);

  useEffect(
    () => navigation.addListener("blur", () => clearAddedTasks(app)),
    [app, navigation],
  );

  const isFiltered = filterTagId !== null;
  const isEmpty = tasks.length === 0 && !isFiltered;
  const groups = useMemo(() => groupTasksByZone(tasks), [tasks]);
  const addedCounts = mapZones(
    (zone) =>
      groups[zone].tasks.filter((task) => addedTaskIds.has(task.id)).length,
  );

  const handleSelectZone = useCallback((zone) => selectZone(app, zone), [app]);
  const renderTask = useCallback(
    (task, isCompleting) => (
      <BoardTaskCard
        task={task}
        isCompleting={isCompleting}
        onOpenMenu={setMenuTaskId}
      />
    ),
    [],
  );
  const renderPage = (zone, isOffScreen) => (
    <ZonePage
      zone={zone}
      isOffScreen={isOffScreen}
      tasks={groups[zone].tasks}
      renderTask={renderTask}
      HeaderNotice={zone === Zone.STRATEGIC ? UnsortedNotice : undefined}
      refreshControl={refreshControl}
    />
  );

  return (
    <Screen isFullWidth>
      <BoardHeader />
      <View style={styles.controls}>
        <ZoneTiles
          groups={groups}
          addedCounts={addedCounts}
          selectedZone={isEmpty ? null : selectedZone}
          onSelect={handleSelectZone}
        />
        {!isEmpty && <BoardToolbar />}
        <OfflineBanner />
        {isFiltered ? <CoverageCard tasks={tasks} /> : <WrapUpInvitation />}
      </View>
      {isEmpty ? (
        <EmptyBoard refreshControl={refreshControl} />
      ) : (
        <>
          {tasks.length === 0 ? (
            <EmptyFilter />
          ) : (
            <ZonePager
              // A new filter starts each list at its top, with only its first cards mounted.
              key={filterTagId}
              selectedZone={selectedZone}
              onSelect={handleSelectZone}
              renderPage={renderPage}
            />
          )}
          <CaptureBar />
        </>
      )}
      {menuTaskId && (
        <TaskMenu taskId={menuTaskId} onClose={() => setMenuTaskId(null)} />
      )}
    </Screen>
  );
}
