import { View } from "react-native";
import {
  describeFocus,
  describeOpenTasks,
} from "../../domain/weeks/analyticsText";
import { countTasksByZone } from "../../domain/weeks/statistics";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useCalendar } from "../../hooks/useCalendar";
import { useTagsById } from "../../hooks/useTags";
import { useBoardTasks } from "../../hooks/useTasks";
import { EmptyState } from "../common/EmptyState";
import { GoToBoardButton } from "../common/GoToBoardButton";
import { Text } from "../common/Text";
import { BarList, ZoneBarList } from "./BarList";
import { ChartCard } from "./ChartCard";
import { DoneChart } from "./DoneChart";
import { TimeChart } from "./TimeChart";
import { useStyles } from "./AnalyticsReport.styles";

const MAX_TOP_TAG_COUNT = 5;

function Headline({ title, caption }) {
  const styles = useStyles();
  useAnnouncement(title);
  return (
    <View style={styles.headline}>
      <Text role="heading" variant="subtitle">
        {title}
      </Text>
      <Text variant="caption" color="secondaryText">
        {caption}
      </Text>
    </View>
  );
}

/** A tag that still exists is shown with its current name and color. */
function TopTags({ tags }) {
  const tagsById = useTagsById();
  const items = tags
    .slice(0, MAX_TOP_TAG_COUNT)
    .map((tag) => ({ ...(tagsById.get(tag.id) ?? tag), count: tag.doneCount }));

  if (items.length === 0)
    return (
      <ChartCard
        title="Top tags"
        caption="No tags here yet. Tag your tasks to see which projects and roles move most."
      />
    );
  return (
    <ChartCard title="Top tags">
      <BarList items={items} unit="done" />
    </ChartCard>
  );
}

function NothingFinished() {
  return (
    <EmptyState
      icon="bar-chart-2"
      tone="success"
      title="Your focus will show here"
      message="Tick off a task to see which zones and projects your time goes to."
    >
      <GoToBoardButton />
    </EmptyState>
  );
}

/** The sentence and charts of `analytics`. Without a done task it describes the open ones instead. */
export function AnalyticsReport({ analytics }) {
  const calendar = useCalendar();
  const openTasks = useBoardTasks().filter((task) => !task.isDone);
  const openCounts = countTasksByZone(openTasks);
  const openTasksChart = openTasks.length > 0 && (
    <ChartCard title="Still on your board">
      <ZoneBarList zoneCounts={openCounts} unit="open" />
    </ChartCard>
  );

  if (analytics.doneCount === 0)
    return (
      <>
        {openTasks.length > 0 && (
          <Headline {...describeOpenTasks(openCounts)} />
        )}
        {openTasksChart}
        <NothingFinished />
      </>
    );
  return (
    <>
      <Headline {...describeFocus(analytics, calendar)} />
      {analytics.weekCount > 1 ? (
        <DoneChart analytics={analytics} />
      ) : (
        <ChartCard title="Done by zone">
          <ZoneBarList zoneCounts={analytics.zoneCounts} unit="done" />
        </ChartCard>
      )}
      <TimeChart zoneMinutes={analytics.zoneMinutes} />
      <TopTags tags={analytics.tags} />
      {openTasksChart}
    </>
  );
}
