import { memo, useState } from "react";
import { FlatList, View } from "react-native";
import { suggestDeferral } from "../../domain/deferral";
import { changesTask, createsTask } from "../../domain/review";
import { buildReviewRows } from "../../domain/reviewRows";
import { previewTags } from "../../domain/tags";
import { useCalendar } from "../../hooks/useCalendar";
import { useTags } from "../../hooks/useTags";
import { EmptyState } from "../common/EmptyState";
import { SectionLabel } from "../common/Headers";
import { DuplicateRow, DuplicateToggle } from "./DuplicateRows";
import { LaterOffer } from "./LaterOffer";
import { MatchedItemSheet } from "./MatchedItemSheet";
import { QuestionCard } from "./QuestionCard";
import { ReviewItemCard } from "./ReviewItemCard";
import { ReviewItemSheet } from "./ReviewItemSheet";
import { useStyles } from "./ReviewList.styles";

function AllDuplicatesMessage() {
  return (
    <EmptyState
      icon="check"
      tone="success"
      title="You already have all of this"
      message="Every line matches a task in Quadrille, so nothing will be doubled."
    />
  );
}

export const ReviewList = memo(function ReviewList({
  items,
  questions,
  onAnswer,
  onAddSeparately,
  onEditItems,
}) {
  const styles = useStyles();
  const calendar = useCalendar();
  const [areDuplicatesShown, setAreDuplicatesShown] = useState(false);
  const [openItemId, setOpenItemId] = useState(null);

  const openItem = items.find((item) => item.id === openItemId);
  const distantItems = items.filter(
    (item) =>
      item.action === "add" &&
      !item.isExcluded &&
      suggestDeferral(item.deadline, calendar),
  );
  const tagNames = items.flatMap((item) => item.tagNames);
  const tags = previewTags(useTags(), tagNames);
  const areAllDuplicates =
    questions.length === 0 && items.every((item) => item.action === "skip");
  const editItem = (id, changes) => onEditItems([{ id, ...changes }]);

  function handleSave(changes) {
    editItem(openItemId, changes);
    setOpenItemId(null);
  }

  function handleAddSeparately() {
    onAddSeparately(openItemId);
    setOpenItemId(null);
  }

  function renderRow({ item: { type, key, label, item, question, count } }) {
    switch (type) {
      case "heading":
        return (
          <SectionLabel
            {...(key === "urgent" && { icon: "star", color: "danger" })}
          >
            {label}
          </SectionLabel>
        );
      case "question":
        return (
          <QuestionCard
            question={question}
            item={items.find(({ id }) => id === question.itemId)}
            onAnswer={(index) => onAnswer(question.id, index)}
          />
        );
      case "laterOffer":
        return (
          distantItems.length > 0 && (
            <LaterOffer items={distantItems} onEditItems={onEditItems} />
          )
        );
      case "duplicateToggle":
        return (
          <DuplicateToggle
            count={count}
            isExpanded={areDuplicatesShown}
            onChange={setAreDuplicatesShown}
          />
        );
      case "duplicate":
        return (
          <DuplicateRow item={item} onAdd={() => onAddSeparately(item.id)} />
        );
      default:
        return (
          <ReviewItemCard
            item={item}
            tags={tags}
            onToggle={(isIncluded) =>
              editItem(item.id, { isExcluded: !isIncluded })
            }
            onOpen={() => setOpenItemId(item.id)}
          />
        );
    }
  }

  return (
    <>
      <FlatList
        data={buildReviewRows(items, questions, areDuplicatesShown)}
        renderItem={(info) => {
          const row = renderRow(info);
          return row ? <View style={styles.row}>{row}</View> : null;
        }}
        ListHeaderComponent={areAllDuplicates ? AllDuplicatesMessage : null}
        initialNumToRender={8}
        maxToRenderPerBatch={4}
        windowSize={3}
        contentContainerStyle={styles.content}
      />
      {openItem && changesTask(openItem) && (
        <MatchedItemSheet
          item={openItem}
          onAddSeparately={handleAddSeparately}
          onClose={() => setOpenItemId(null)}
        />
      )}
      {openItem && createsTask(openItem) && (
        <ReviewItemSheet
          item={openItem}
          proposedTagNames={tagNames}
          onSave={handleSave}
        />
      )}
    </>
  );
});
