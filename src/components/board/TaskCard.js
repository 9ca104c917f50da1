import { View } from "react-native";
import { Card } from "../common/Card";
import { Touchable } from "../common/Touchable";
import { ProgressCircle } from "../task/ProgressCircle";
import { TaskSummary } from "../task/TaskSummary";
import { useStyles } from "./TaskCard.styles";

const MENU_ACTIONS = [{ name: "longpress", label: "Move, put off or delete" }];

/** A task in a list. Without `onToggle` the circle is not a control. `children` go below the summary. */
export function TaskCard({
  task,
  isChecked = task.isDone,
  onToggle,
  onPress,
  onLongPress,
  children,
  ...summaryProps
}) {
  const styles = useStyles();
  const circle = <ProgressCircle task={{ ...task, isDone: isChecked }} />;
  return (
    <Card testID="task-card" isPadded={false} style={styles.card}>
      <View style={styles.row}>
        {onToggle ? (
          <Touchable
            role="checkbox"
            label={task.title}
            aria-checked={isChecked}
            onPress={onToggle}
            style={styles.circle}
          >
            {circle}
          </Touchable>
        ) : (
          <View
            accessible
            role="img"
            aria-label={task.isDone ? "Done" : "Open"}
            style={styles.circle}
          >
            {circle}
          </View>
        )}
        {/* Without a label, a screen reader reads the title and the chips. */}
        <Touchable
          onPress={onPress}
          onLongPress={onLongPress}
          accessibilityActions={onLongPress && MENU_ACTIONS}
          onAccessibilityAction={onLongPress}
          style={styles.body}
        >
          <TaskSummary task={task} {...summaryProps} />
        </Touchable>
      </View>
      {children}
    </Card>
  );
}
