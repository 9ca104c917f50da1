import { useState } from "react";
import { PhotoSheet } from "../components/capture/PhotoSheet";
import { Button } from "../components/common/Button";
import { EmptyState } from "../components/common/EmptyState";
import { NavigationHeader, TitleHeader } from "../components/common/Headers";
import { IconButton } from "../components/common/IconButton";
import { Screen, ScreenFooter } from "../components/common/Screen";
import { ReviewList } from "../components/review/ReviewList";
import { summarizeItems } from "../domain/review";
import { useCapture } from "../hooks/useCapture";
import { useReview } from "../hooks/useReview";

function CaptureReview({ capture, navigation }) {
  const {
    isLoading,
    isAdding,
    items,
    questions,
    answerQuestion,
    addSeparately,
    editItems,
    addItems,
  } = useReview(capture);
  const [arePhotosOpen, setArePhotosOpen] = useState(false);
  const summary = summarizeItems(items);

  async function handleAdd() {
    if (await addItems()) navigation.popTo("Tabs", { screen: "Board" });
  }

  if (isLoading) return null;
  return (
    <>
      <TitleHeader
        overline={
          capture.review.isSortedOnDevice
            ? "Review · Sorted on this phone"
            : "Review"
        }
        title={summary || "Nothing new"}
      >
        {capture.photoIds.length > 0 && (
          <IconButton
            label="Compare with the photo"
            icon="image"
            onPress={() => setArePhotosOpen(true)}
          />
        )}
        <IconButton
          label="Close"
          icon="x"
          onPress={() => navigation.goBack()}
        />
      </TitleHeader>
      <ReviewList
        items={items}
        questions={questions}
        onAnswer={answerQuestion}
        onAddSeparately={addSeparately}
        onEditItems={editItems}
      />
      <ScreenFooter>
        <Button
          label={summary ? "Add to board" : "Done"}
          isLoading={isAdding}
          onPress={handleAdd}
        />
      </ScreenFooter>
      {arePhotosOpen && (
        <PhotoSheet
          title={capture.photoIds.length === 1 ? "Your page" : "Your pages"}
          photoIds={capture.photoIds}
          onClose={() => setArePhotosOpen(false)}
        />
      )}
    </>
  );
}

export function ReviewScreen({ route, navigation }) {
  // Adding deletes the capture; the screen keeps its copy while it animates away.
  const [capture] = useState(useCapture(route.params.captureId).capture);
  return (
    <Screen>
      {capture?.review ? (
        <CaptureReview capture={capture} navigation={navigation} />
      ) : (
        <>
          <NavigationHeader title="Review" isModal />
          <EmptyState
            icon="inbox"
            title="Nothing to review"
            message="This capture was already added or discarded."
          />
        </>
      )}
    </Screen>
  );
}
