import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { getCoverageByTagId } from "../../domain/coverage";
import { groupActiveTagsByKind } from "../../domain/tags";
import { useApp } from "../../hooks/useApp";
import { useTags } from "../../hooks/useTags";
import { useBoardTasks } from "../../hooks/useTasks";
import { setTagFilter } from "../../store/filterActions";
import { Button } from "../common/Button";
import { EmptyState } from "../common/EmptyState";
import { SectionLabel } from "../common/Headers";
import { Row, RowGroup } from "../common/Row";
import { Sheet } from "../common/Sheet";
import { TagDot } from "../tags/TagDot";
import { useStyles } from "./TagFilterSheet.styles";

function describeCoverage(coverage) {
  return coverage
    ? `${coverage.doneCount} of ${coverage.totalCount} done`
    : "None this week";
}

export function TagFilterSheet({ onClose }) {
  const styles = useStyles();
  const app = useApp();
  const navigation = useNavigation();
  const tags = useTags();
  const coverageByTagId = getCoverageByTagId(useBoardTasks());
  const groups = groupActiveTagsByKind([
    ...tags.filter((tag) => coverageByTagId.has(tag.id)),
    ...tags.filter((tag) => !coverageByTagId.has(tag.id)),
  ]);

  function selectTag(tag) {
    onClose();
    setTagFilter(app, tag.id);
  }

  function openTagsScreen() {
    onClose();
    navigation.navigate("Tags");
  }

  return (
    <Sheet
      title="Filter by tag"
      footer={
        <Button
          variant="secondary"
          label="Manage tags"
          onPress={openTagsScreen}
        />
      }
      onClose={onClose}
    >
      {groups.length === 0 && (
        <EmptyState
          icon="tag"
          title="No tags yet"
          message="Open a task to tag it, or write a heading like “Launch:” above a few lines of your next brain dump."
        />
      )}
      {groups.map((group) => (
        <View key={group.title} style={styles.group}>
          <SectionLabel>{group.title}</SectionLabel>
          <RowGroup>
            {group.tags.map((tag) => (
              <Row
                key={tag.id}
                leading={<TagDot color={tag.color} />}
                label={tag.name}
                value={describeCoverage(coverageByTagId.get(tag.id))}
                trailing={null}
                onPress={() => selectTag(tag)}
              />
            ))}
          </RowGroup>
        </View>
      ))}
    </Sheet>
  );
}
