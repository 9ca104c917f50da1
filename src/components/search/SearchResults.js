import { useNavigation } from "@react-navigation/native";
import { getOpenWeekTitle } from "../../domain/weeks/openWeek";
import { useCalendar } from "../../hooks/useCalendar";
import { useSearchResults } from "../../hooks/useSearchResults";
import { Button } from "../common/Button";
import { EmptyState } from "../common/EmptyState";
import { LabelledSectionList } from "../common/LabelledSectionList";
import { Notice } from "../common/Notice";
import { QueryStatus } from "../common/QueryStatus";
import { SearchResultCard } from "./SearchResultCard";

function buildSections({ groups, archivedCount }, { openWeek, today }) {
  const titles = {
    board: getOpenWeekTitle(openWeek, today),
    later: "Later",
    archive: "Closed weeks",
    bin: "Bin",
  };
  return Object.entries(groups)
    .filter(([, tasks]) => tasks.length > 0)
    .map(([location, tasks]) => {
      const count = location === "archive" ? archivedCount : tasks.length;
      return {
        key: location,
        title: `${titles[location]} · ${count.toLocaleString()}`,
        data: tasks,
        hasNextPage: count > tasks.length,
      };
    });
}

export function SearchResults({ words }) {
  const navigation = useNavigation();
  const calendar = useCalendar();
  const query = useSearchResults(words);
  const { data, hasLockedWeeks, loadNextPage } = query;

  if (!data) return <QueryStatus query={query} subject="tasks" />;
  return (
    <LabelledSectionList
      // A new query starts at the top of its results.
      key={data.words.join(" ")}
      sections={buildSections(data, calendar)}
      renderItem={({ item, section }) => (
        <SearchResultCard
          task={item}
          location={section.key}
          words={data.words}
        />
      )}
      renderSectionFooter={({ section }) =>
        section.hasNextPage && (
          <Button
            variant="plain"
            label="Show older results"
            onPress={loadNextPage}
          />
        )
      }
      initialNumToRender={7}
      ListEmptyComponent={
        data.isComplete && (
          <EmptyState
            icon="search"
            tone="highlight"
            title="No matches"
            message="Check the spelling, or try fewer words."
          />
        )
      }
      ListFooterComponent={
        hasLockedWeeks && (
          <Notice
            icon="lock"
            message="Older weeks aren’t searched on the free plan."
            actionLabel="Unlock"
            onPress={() =>
              navigation.navigate("Paywall", { feature: "archive" })
            }
          />
        )
      }
    />
  );
}
