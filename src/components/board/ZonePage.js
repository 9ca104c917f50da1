import { memo, useCallback, useMemo, useState } from "react";
import { FlatList, View } from "react-native";
import { shallow } from "zustand/shallow";
import { ZONE_LABELS, Zone } from "../../domain/zones";
import { useDebouncedValue } from "../../hooks/useDebouncedValue";
import { useTheme } from "../../hooks/useTheme";
import { EmptyState } from "../common/EmptyState";
import { Icon } from "../common/Icon";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";
import { COMPLETION_DURATION_MS, CollapsibleRow } from "./CollapsibleRow";
import { useStyles } from "./ZonePage.styles";

const EMPTY_ZONE_TEXTS = {
  [Zone.CRITICAL]: {
    title: "Nothing on fire",
    message: "Urgent, important tasks will land here.",
  },
  [Zone.STRATEGIC]: {
    title: "Room to grow",
    message: "Capture something that would make next month easier.",
  },
  [Zone.DEMANDS]: {
    title: "No one is waiting",
    message: "Errands and small requests will land here.",
  },
  [Zone.DRAINS]: {
    title: "No time drains",
    message: "What you could happily skip lands here.",
  },
};

/**
 * A row is a task, the toggle of the done tasks, or `{ id, completingTask }` for a done task that is
 * still open in `previousTasks`, which keeps its position and size while it animates.
 */
function buildRows(tasks, previousTasks, isDoneExpanded) {
  const previousTasksById = new Map(
    previousTasks.map((task) => [task.id, task]),
  );
  const openRows = [];
  const doneRows = [];
  for (const task of tasks) {
    const previousTask = previousTasksById.get(task.id) ?? task;
    if (!task.isDone) openRows.push(task);
    else if (previousTask.isDone) doneRows.push(task);
    else openRows.push({ id: task.id, completingTask: previousTask });
  }

  if (doneRows.length === 0) return openRows;
  const toggleRow = {
    id: "doneToggle",
    doneCount: doneRows.length,
    isExpanded: isDoneExpanded,
  };
  return [...openRows, toggleRow, ...(isDoneExpanded ? doneRows : [])];
}

function DoneToggle({ doneCount, isExpanded, onChange }) {
  const styles = useStyles();
  return (
    <Touchable
      label={`${doneCount} done`}
      aria-expanded={isExpanded}
      onPress={() => onChange(!isExpanded)}
      style={styles.doneToggle}
    >
      <Icon
        name={isExpanded ? "chevron-down" : "chevron-right"}
        size={16}
        color="secondaryText"
      />
      <Text variant="callout" color="secondaryText">
        {doneCount} done
      </Text>
    </Touchable>
  );
}

function ZoneHeading({ zone }) {
  return (
    <View>
      <Text role="heading" variant="heading">
        {ZONE_LABELS[zone].name}
      </Text>
      <Text variant="caption" color="secondaryText">
        {ZONE_LABELS[zone].description}
      </Text>
    </View>
  );
}

/** Regrouping makes a new array for every zone, so equal elements count as the same list. */
function arePropsEqual(
  { tasks: previousTasks, ...previousProps },
  { tasks, ...props },
) {
  return (
    shallow(previousProps, props) &&
    tasks.length === previousTasks.length &&
    tasks.every((task, index) => task === previousTasks[index])
  );
}

/** The list of one zone's `tasks`, drawn by the stable function `renderTask`. */
export const ZonePage = memo(function ZonePage({
  zone,
  tasks,
  renderTask,
  emptyText = EMPTY_ZONE_TEXTS[zone],
  isDoneInitiallyExpanded = false,
  isOffScreen = false,
  HeaderNotice,
  ...listProps
}) {
  const styles = useStyles();
  const { icon } = useTheme().zones[zone];
  const [isDoneExpanded, setIsDoneExpanded] = useState(isDoneInitiallyExpanded);
  const previousTasks = useDebouncedValue(tasks, COMPLETION_DURATION_MS);
  const rows = useMemo(
    () => buildRows(tasks, previousTasks, isDoneExpanded),
    [tasks, previousTasks, isDoneExpanded],
  );
  const isAllDone = rows.length === 1 && rows[0].doneCount > 0;

  const renderItem = useCallback(
    ({ item }) => {
      if (item.doneCount)
        return <DoneToggle {...item} onChange={setIsDoneExpanded} />;
      const isCompleting = Boolean(item.completingTask);
      return (
        <CollapsibleRow isCompleting={isCompleting}>
          {renderTask(item.completingTask ?? item, isCompleting)}
        </CollapsibleRow>
      );
    },
    [renderTask],
  );

  return (
    <FlatList
      data={rows}
      renderItem={renderItem}
      // Memoizes the cells, so that only those with a new row render again.
      strictMode
      initialNumToRender={5}
      maxToRenderPerBatch={4}
      // An off-screen page renders only what a swipe would reveal.
      windowSize={isOffScreen ? 1 : 5}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          <ZoneHeading zone={zone} />
          {HeaderNotice && <HeaderNotice />}
        </View>
      }
      ListEmptyComponent={<EmptyState icon={icon} zone={zone} {...emptyText} />}
      ListFooterComponent={
        isAllDone ? (
          <EmptyState
            icon="check"
            zone={zone}
            title="All done here"
            message="Nothing left in this zone."
          />
        ) : null
      }
      {...listProps}
    />
  );
}, arePropsEqual);
