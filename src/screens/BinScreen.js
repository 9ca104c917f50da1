import { useCallback, useMemo, useState } from "react";
import Animated, { LinearTransition } from "react-native-reanimated";
import { BinCard } from "../components/bin/BinCard";
import { PurgeSheet } from "../components/bin/PurgeSheet";
import { Button } from "../components/common/Button";
import { EmptyState } from "../components/common/EmptyState";
import { NavigationHeader } from "../components/common/Headers";
import { Screen, ScreenBody, ScreenFooter } from "../components/common/Screen";
import { Text } from "../components/common/Text";
import { BIN_RETENTION_DAYS, selectBinTasks } from "../domain/bin";
import { useUnarchivedTasks } from "../hooks/useTasks";
import { durations } from "../theme";
import { useStyles } from "./BinScreen.styles";

const ROW_TRANSITION = LinearTransition.duration(durations.medium);
const RETENTION_TEXT = `Deleted tasks wait here for ${BIN_RETENTION_DAYS} days, in case you change your mind.`;

export function BinScreen() {
  const styles = useStyles();
  const unarchivedTasks = useUnarchivedTasks();
  const tasks = useMemo(
    () => selectBinTasks(unarchivedTasks),
    [unarchivedTasks],
  );
  const [tasksToPurge, setTasksToPurge] = useState(null);
  const confirmPurge = useCallback((task) => setTasksToPurge([task]), []);

  return (
    <Screen>
      <NavigationHeader title="Bin" />
      {tasks.length === 0 ? (
        <ScreenBody>
          <EmptyState
            icon="trash-2"
            title="The Bin is empty"
            message={RETENTION_TEXT}
          />
        </ScreenBody>
      ) : (
        <>
          <Animated.FlatList
            data={tasks}
            renderItem={({ item }) => (
              <BinCard task={item} onPurge={confirmPurge} />
            )}
            itemLayoutAnimation={ROW_TRANSITION}
            initialNumToRender={7}
            windowSize={5}
            contentContainerStyle={styles.list}
            ListHeaderComponent={
              <Text
                variant="callout"
                color="secondaryText"
                style={styles.introduction}
              >
                {RETENTION_TEXT}
              </Text>
            }
          />
          <ScreenFooter>
            <Button
              variant="secondary"
              icon="trash-2"
              label="Empty the Bin"
              onPress={() => setTasksToPurge(tasks)}
            />
          </ScreenFooter>
        </>
      )}
      {tasksToPurge && (
        <PurgeSheet
          tasks={tasksToPurge}
          onClose={() => setTasksToPurge(null)}
        />
      )}
    </Screen>
  );
}
