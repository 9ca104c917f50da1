import { useMemo, useState } from "react";
import { Button } from "../components/common/Button";
import { EmptyState } from "../components/common/EmptyState";
import { NavigationHeader } from "../components/common/Headers";
import { LabelledSectionList } from "../components/common/LabelledSectionList";
import { Screen, ScreenFooter } from "../components/common/Screen";
import { Text } from "../components/common/Text";
import { ActiveTagRow, RetiredTagRow } from "../components/tags/TagRow";
import { TagSheet } from "../components/tags/TagSheet";
import { getCoverageByTagId } from "../domain/coverage";
import { groupActiveTagsByKind } from "../domain/tags";
import { useTags } from "../hooks/useTags";
import { useBoardTasks } from "../hooks/useTasks";

function buildSections(tags) {
  return [
    ...groupActiveTagsByKind(tags).map((group) => ({
      key: group.title,
      title: group.title,
      data: group.tags,
    })),
    {
      key: "Retired",
      title: "Retired",
      data: tags.filter((tag) => tag.retiredAt),
      caption:
        "A retired tag stays on its tasks and in your Log, but isn’t offered for new ones.",
    },
  ].filter((section) => section.data.length > 0);
}

function renderSectionFooter({ section }) {
  if (!section.caption) return null;
  return (
    <Text variant="caption" color="secondaryText">
      {section.caption}
    </Text>
  );
}

export function TagsScreen() {
  const tags = useTags();
  const tasks = useBoardTasks();
  const coverageByTagId = useMemo(() => getCoverageByTagId(tasks), [tasks]);
  const [isCreating, setIsCreating] = useState(false);
  const [editedTagId, setEditedTagId] = useState(null);
  const editedTag = tags.find((tag) => tag.id === editedTagId);

  const renderTag = ({ item: tag }) =>
    tag.retiredAt ? (
      <RetiredTagRow tag={tag} onEdit={() => setEditedTagId(tag.id)} />
    ) : (
      <ActiveTagRow
        tag={tag}
        taskCount={coverageByTagId.get(tag.id)?.totalCount ?? 0}
        onEdit={() => setEditedTagId(tag.id)}
      />
    );

  return (
    <Screen>
      <NavigationHeader title="Tags" />
      <LabelledSectionList
        sections={buildSections(tags)}
        renderItem={renderTag}
        renderSectionFooter={renderSectionFooter}
        initialNumToRender={20}
        ListEmptyComponent={
          <EmptyState
            icon="tag"
            title="No tags yet"
            message="Group tasks by project, role or deliverable. Quadrille spots your tags in every brain dump."
          />
        }
      />
      <ScreenFooter hasDivider={tags.length > 0}>
        <Button
          icon="plus"
          label="New tag"
          onPress={() => setIsCreating(true)}
        />
      </ScreenFooter>
      {isCreating && <TagSheet onClose={() => setIsCreating(false)} />}
      {editedTag && (
        <TagSheet tag={editedTag} onClose={() => setEditedTagId(null)} />
      )}
    </Screen>
  );
}
