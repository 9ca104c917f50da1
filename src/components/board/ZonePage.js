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

/** A done task that is still open in `previousTasks` keeps its position and size while it animates. */
function buildRows(tasks, previousTasks, isDoneExpanded) {
  const previousTasksById = new Map(
    previousTasks.map((task) => [task.id, task]),
  );
  const openRows = [];
  const doneRows = [];
  for (const task of tasks) {
    const previousTask = previousTasksById.get(task.id) ?? task;
    if (!task.isDone)
      openRows.push({ key: task.id, task, isCompleting: false });
    else if (!previousTask.isDone)
      openRows.push({ key: task.id, task: previousTask, isCompleting: true });
    else doneRows.push({ key: task.id, task, isCompleting: false });
  }

  if (doneRows.length === 0) return openRows;
  const toggleRow = {
    key: "doneToggle",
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
  const isAllDone = rows.length === 1 && !rows[0].task;

  const renderItem = useCallback(
    ({ item: { task, isCompleting, doneCount, isExpanded } }) =>
      task ? (
        <CollapsibleRow isCompleting={isCompleting}>
          {renderTask(task, isCompleting)}
        </CollapsibleRow>
      ) : (
        <DoneToggle
          doneCount={doneCount}
          isExpanded={isExpanded}
          onChange={setIsDoneExpanded}
        />
      ),
    [renderTask],
  );

  return (
    <FlatList
      data={rows}
      renderItem={renderItem}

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
