import { useNavigation } from "@react-navigation/native";
import { useCallback, useMemo, useState } from "react";
import { View } from "react-native";
import { groupTasksByZone } from "../../domain/board";
import { toDateString } from "../../domain/dates";
import { formatAbsoluteDeadline } from "../../domain/deadlines";
import { getTaskTags } from "../../domain/tags";
import { countDoneItems } from "../../domain/tasks";
import { ZONES } from "../../domain/zones";
import { useApp } from "../../hooks/useApp";
import { TaskCard } from "../board/TaskCard";
import { ZonePage } from "../board/ZonePage";
import { ZonePager } from "../board/ZonePager";
import { ZoneTiles } from "../board/ZoneTiles";
import { Chip, ChipRow } from "../common/Chip";
import { useStyles } from "./ClosedBoard.styles";

const EMPTY_ZONE_TEXT = {
  title: "Nothing here",
  message: "This zone was empty when the week closed.",
};

function ClosedWeekChips({ week }) {
  const { locale } = useApp().services;
  const { tasks } = week.snapshot;
  const doneCount = countDoneItems(tasks);
  const openCount = tasks.length - doneCount;
  return (
    <ChipRow>
      <Chip
        icon="archive"
        label={`Closed ${formatAbsoluteDeadline(toDateString(week.closedAt), locale)}`}
      />
      <Chip icon="check" label={`${doneCount.toLocaleString()} done`} />
      {openCount > 0 && (
        <Chip
          icon="arrow-right"
          label={`${openCount.toLocaleString()} rolled over`}
        />
      )}
    </ChipRow>
  );
}

/** The read-only Board of a closed `week`. `tagsById` holds the tags of its snapshot. */
export function ClosedBoard({ week, tagsById }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const groups = useMemo(() => groupTasksByZone(week.snapshot.tasks), [week]);
  const [selectedZone, setSelectedZone] = useState(
    () => ZONES.find((zone) => groups[zone].tasks.length > 0) ?? ZONES[0],
  );

  const renderTask = useCallback(
    (task) => (
      <TaskCard
        task={task}
        tags={getTaskTags(task, tagsById)}
        isFrozen
        onPress={() =>
          navigation.push("ClosedWeek", { weekId: week.id, taskId: task.id })
        }
      />
    ),
    [navigation, tagsById, week.id],
  );
  const renderPage = (zone, isOffScreen) => (
    <ZonePage
      zone={zone}
      isOffScreen={isOffScreen}
      tasks={groups[zone].tasks}
      renderTask={renderTask}
      emptyText={EMPTY_ZONE_TEXT}
      isDoneInitiallyExpanded
    />
  );

  return (
    <>
      <View style={styles.summary}>
        <ZoneTiles
          groups={groups}
          selectedZone={selectedZone}
          onSelect={setSelectedZone}
        />
        <ClosedWeekChips week={week} />
      </View>
      <ZonePager
        selectedZone={selectedZone}
        onSelect={setSelectedZone}
        renderPage={renderPage}
      />
    </>
  );
}
