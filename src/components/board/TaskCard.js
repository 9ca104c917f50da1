import { View } from "react-native";
import { Card } from "../common/Card";
import { Touchable } from "../common/Touchable";
import { ProgressCircle } from "../task/ProgressCircle";
import { TaskCheckbox } from "../task/TaskCheckbox";
import { TaskSummary } from "../task/TaskSummary";
import { useStyles } from "./TaskCard.styles";

const MENU_ACTIONS = [{ name: "longpress", label: "Move, put off or delete" }];

/** A task in a list. With `isFrozen` the circle is not a control. `children` go below the summary. */
export function TaskCard({
  task,
  isDone = task.isDone,
  isFrozen = false,
  onPress,
  onLongPress,
  children,
  ...summaryProps
}) {
  const styles = useStyles();
  return (
    <Card testID="task-card" isPadded={false} style={styles.card}>
      <View style={styles.row}>
        {isFrozen ? (
          <View
            accessible
            role="img"
            aria-label={isDone ? "Done" : "Open"}
            style={styles.circle}
          >
            <ProgressCircle task={task} />
          </View>
        ) : (
          <TaskCheckbox
            task={task}
            isDone={isDone}
            label={task.title}
            style={styles.circle}
          />
        )}
        {/* Without a label, a screen reader reads the title and the chips. */}
        <Touchable
          onPress={onPress}
          onLongPress={onLongPress}
          accessibilityActions={onLongPress && MENU_ACTIONS}
          onAccessibilityAction={onLongPress}
          style={styles.body}
        >
          <TaskSummary task={task} isFrozen={isFrozen} {...summaryProps} />
        </Touchable>
      </View>
      {children}
    </Card>
  );
}
