import { useCallback, useMemo, useState } from "react";
import { buildReview } from "../domain/capture";
import { applyItemEdits } from "../domain/review";
import { getCaptureContext } from "../store/captureContext";
import { updateCapture } from "../store/captureStore";
import { addReviewItems } from "../store/reviewActions";
import { useApp } from "./useApp";
import { useDatabaseQuery } from "./useDatabaseQuery";
import { useStableCallback } from "./useStableCallback";

const MATCHED_KINDS = ["task", "step", "tag", "taskTag"];
const NO_KINDS = [];

/** Returns the review of `capture` against the current tasks. Answers and edits survive a restart. */
export function useReview(capture) {
  const app = useApp();
  const [review, setReview] = useState(capture.review);
  const [isAdding, setIsAdding] = useState(false);
  const { classification, answers, separateItemIds, edits } = review;

  // Once adding starts, a new context would turn every item into a duplicate of its own task.
  const queryContext = useCallback(
    (connection) => getCaptureContext(app, connection, capture),
    [app, capture],
  );
  const { data: context, error } = useDatabaseQuery(
    queryContext,
    isAdding ? NO_KINDS : MATCHED_KINDS,
  );
  if (error) throw error;

  const result = useMemo(
    () =>
      context
        ? buildReview(classification, { ...context, answers, separateItemIds })
        : { items: [], questions: [] },
    [classification, context, answers, separateItemIds],
  );
  const items = useMemo(
    () => applyItemEdits(result.items, edits),
    [result, edits],
  );

  function updateReview(changes) {
    setReview({ ...review, ...changes });
    updateCapture(app, capture.id, { review: { ...review, ...changes } });
  }

  const answerQuestion = useStableCallback((questionId, optionIndex) =>
    updateReview({ answers: { ...answers, [questionId]: optionIndex } }),
  );
  const addSeparately = useStableCallback((itemId) =>
    updateReview({ separateItemIds: [...separateItemIds, itemId] }),
  );

  /** Each of `itemEdits` is an item's `id` with the fields to change. */
  const editItems = useStableCallback((itemEdits) => {
    const entries = itemEdits.map(({ id, ...changes }) => [
      id,
      { ...edits[id], ...changes },
    ]);
    updateReview({ edits: { ...edits, ...Object.fromEntries(entries) } });
  });

  async function addItems() {
    setIsAdding(true);
    const isSaved = await addReviewItems(app, capture, items);
    if (!isSaved) setIsAdding(false);
    return isSaved;
  }

  return {
    isLoading: !context,
    isAdding,
    items,
    questions: result.questions,
    answerQuestion,
    addSeparately,
    editItems,
    addItems,
  };
}
