import { View } from "react-native";
import Animated, { ZoomIn } from "react-native-reanimated";
import { formatDateRange } from "../../domain/dateFormats";
import { describeFinishedWrapUp } from "../../domain/weeks/wrapUp";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useApp } from "../../hooks/useApp";
import { useTheme } from "../../hooks/useTheme";
import { shareClosedWeekWins } from "../../store/winsActions";
import { durations } from "../../theme";
import { Button } from "../common/Button";
import { GoToBoardButton } from "../common/GoToBoardButton";
import { Icon } from "../common/Icon";
import { Logo } from "../common/Logo";
import { ScreenBody, ScreenFooter } from "../common/Screen";
import { WrapUpHeading } from "./WrapUpHeading";
import { useStyles } from "./WrapUpCelebration.styles";

const MAX_SQUARE_COUNT = 36;
const CELL_SIZE = 46;
const SQUARE_DELAY_MS = 30;

/** A grid that fills like squared paper, with one square for each of `doneTasks`. */
function WinGrid({ doneTasks }) {
  const styles = useStyles();
  const { zones } = useTheme();
  const tasks = [...doneTasks]
    .sort((a, b) => a.doneAt - b.doneAt)
    .slice(0, MAX_SQUARE_COUNT);
  const columnCount = Math.ceil(Math.sqrt(tasks.length));
  return (
    <View aria-hidden style={[styles.grid, { width: columnCount * CELL_SIZE }]}>
      {tasks.map((task, index) => (
        <Animated.View
          key={task.id}
          entering={ZoomIn.duration(durations.medium).delay(
            index * SQUARE_DELAY_MS,
          )}
          style={[styles.square, { backgroundColor: zones[task.zone].fill }]}
        >
          <Icon name="check" color="background" />
        </Animated.View>
      ))}
    </View>
  );
}

/** Follows the Wrap-Up that closed the record `week`. */
export function WrapUpCelebration({ week }) {
  const styles = useStyles();
  const app = useApp();
  const doneTasks = week.snapshot.tasks.filter((task) => task.isDone);
  const hasWins = doneTasks.length > 0;
  const { title, message } = describeFinishedWrapUp(week.snapshot.tasks);

  useAnnouncement(`${title}. ${message}`);

  return (
    <>
      <ScreenBody style={styles.body}>
        <WrapUpHeading
          dates={formatDateRange(week, app.services.locale)}
          title={title}
          message={message}
        >
          {hasWins ? <WinGrid doneTasks={doneTasks} /> : <Logo />}
        </WrapUpHeading>
      </ScreenBody>
      <ScreenFooter hasDivider={false}>
        {hasWins && (
          <Button
            icon="share"
            label="Share my wins"
            onPress={() => shareClosedWeekWins(app, week.id)}
          />
        )}
        <GoToBoardButton variant={hasWins ? "plain" : "primary"} />
      </ScreenFooter>
    </>
  );
}
