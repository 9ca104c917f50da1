import { assertCaptureLength, assertItemCount } from "./assertCaptureLimits";
import { resolveDuplicates } from "./duplicates/resolveDuplicates";
import { createDraft } from "./review/createDraft";
import { createItems } from "./review/createItems";
import { createTagIndex } from "./review/createTagIndex";
import {
  applyTranscriptionAnswers,
  resolveDeadlineQuestion,
} from "./review/questions";
import { restoreUrgentItems } from "./review/restoreUrgentItems";

function needsDeadlineQuestion({
  alternativeDeadline,
  action,
  matchedTaskChanges,
}) {
  return (
    alternativeDeadline && (action === "add" || matchedTaskChanges?.deadline)
  );
}

/** A skipped line's wording was settled when its task was added, but its marks may be new. */
function selectTranscriptionQuestions({ draft, questions }) {
  return questions
    .filter(
      ({ question, isAboutMark }) =>
        draft.action !== "skip" || isAboutMark || question.answerIndex !== null,
    )
    .map(({ question }) => question);
}

/**
 * Returns the `{ items, questions }` of a Classification, urgent items first. It resolves deadlines,
 * tags and duplicates for every kind of capture, and is called again after each answer.
 * @throws {CaptureLimitError}
 */
export function buildReview(classification, context) {
  const classifiedItems = [
    ...classification.tasks.map((item) => ({ ...item, isDone: false })),
    ...classification.wins.map((item) => ({ ...item, isDone: true })),
  ];
  assertCaptureLength(context.rawText ?? "");
  assertItemCount(classifiedItems);

  const tagIndex = createTagIndex(context.tags);
  const lines = restoreUrgentItems(classifiedItems, context).map(
    (classifiedItem) => {
      const { item, questions } = applyTranscriptionAnswers(
        classifiedItem,
        classification.questions,
        context,
      );
      return { draft: createDraft(item, tagIndex, context), questions };
    },
  );
  const drafts = lines.map(({ draft }) => draft);
  const duplicateQuestions = resolveDuplicates(
    drafts.filter(({ id }) => !context.separateItemIds?.includes(id)),
    tagIndex,
    context,
  );
  const deadlineQuestions = drafts
    .filter(needsDeadlineQuestion)
    .map((draft) => resolveDeadlineQuestion(draft, context));

  const items = drafts.flatMap(createItems);
  return {
    items: [
      ...items.filter((item) => item.isUrgent),
      ...items.filter((item) => !item.isUrgent),
    ],
    questions: [
      ...lines.flatMap(selectTranscriptionQuestions),
      ...duplicateQuestions,
      ...deadlineQuestions,
    ],
  };
}
