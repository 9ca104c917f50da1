import { View } from "react-native";
import { getTaskProgress } from "../../domain/tasks";
import { useTheme } from "../../hooks/useTheme";
import { Icon } from "../common/Icon";
import { ProgressCircle } from "../task/ProgressCircle";
import { useStyles } from "./FocusCircle.styles";

// Yoga resolves a percentage inset against the available width, not the circle's.
const DISC_INSET_RATIO = 0.15;

/** The task's progress circle. While it is empty it holds the zone's icon. */
export function FocusCircle({ task, size }) {
  const styles = useStyles();
  const { icon, text, container } = useTheme().zones[task.zone];
  return (
    <View>
      {getTaskProgress(task) === 0 && (
        <View
          style={[
            styles.disc,
            { inset: size * DISC_INSET_RATIO, backgroundColor: container },
          ]}
        >
          <Icon name={icon} size={size / 4} color={text} />
        </View>
      )}
      <ProgressCircle task={task} size={size} />
    </View>
  );
}
