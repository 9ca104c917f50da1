import { useState } from "react";
import { FlatList, View } from "react-native";
import { buildReviewRows } from "../../domain/review";
import { previewTags } from "../../domain/tags";
import { useTags } from "../../hooks/useTags";
import { EmptyState } from "../common/EmptyState";
import { SectionLabel } from "../common/Headers";
import { DuplicateRow, DuplicateToggle } from "./DuplicateRows";
import { LaterOffer } from "./LaterOffer";
import { QuestionCard } from "./QuestionCard";
import { ReviewItemCard } from "./ReviewItemCard";
import { ReviewItemSheet } from "./ReviewItemSheet";
import { useStyles } from "./ReviewList.styles";

export function ReviewList({ items, questions, onAnswer, onEditItems }) {
  const styles = useStyles();
  const [areDuplicatesShown, setAreDuplicatesShown] = useState(false);
  const [editedItemId, setEditedItemId] = useState(null);

  const editedItem = items.find((item) => item.id === editedItemId);
  const tagNames = items.flatMap((item) => item.tagNames);
  const tags = previewTags(useTags(), tagNames);
  const areAllDuplicates =
    questions.length === 0 && items.every((item) => item.action === "skip");
  const editItem = (id, changes) => onEditItems([{ id, ...changes }]);

  function handleSave(changes) {
    editItem(editedItemId, changes);
    setEditedItemId(null);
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
            onAnswer={(index) => onAnswer(question.id, index)}
          />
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
          <DuplicateRow
            item={item}
            onAdd={() => editItem(item.id, { isAddedAnyway: true })}
          />
        );
      default:
        return (
          <ReviewItemCard
            item={item}
            tags={tags}
            onToggle={(isIncluded) =>
              editItem(item.id, { isExcluded: !isIncluded })
            }
            onEdit={() => setEditedItemId(item.id)}
          />
        );
    }
  }

  const header = areAllDuplicates ? (
    <EmptyState
      icon="check"
      tone="success"
      title="You already have all of this"
      message="Every line matches a task in Quadrille, so nothing will be doubled."
    />
  ) : (
    <LaterOffer items={items} onEditItems={onEditItems} />
  );

  return (
    <>
      <FlatList
        data={buildReviewRows(items, questions, areDuplicatesShown)}
        renderItem={(info) => <View style={styles.row}>{renderRow(info)}</View>}
        ListHeaderComponent={header}
        windowSize={5}
        contentContainerStyle={styles.content}
      />
      {editedItem && (
        <ReviewItemSheet
          item={editedItem}
          proposedTagNames={tagNames}
          onSave={handleSave}
        />
      )}
    </>
  );
}
