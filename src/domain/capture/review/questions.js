import { parseISO } from "date-fns/parseISO";

/** Returns a Question with its answer from `context.answers`. `key` is unique per type and item. */
export function createQuestion(
  { type, itemId, key, prompt, options },
  context,
) {
  const id = `${type}:${itemId}:${key}`;
  return {
    id,
    type,
    itemId,
    prompt,
    options,
    answerIndex: context.answers?.[id] ?? null,
  };
}

/**
 * Returns `{ item, questions }`: `item` with the chosen options applied, and its transcription
 * Questions. `item.sourceTitle` keeps the provider's reading, which a re-scan will repeat.
 */
export function applyTranscriptionAnswers(
  item,
  transcriptionQuestions,
  context,
) {
  const answeredItem = { ...item, sourceTitle: item.title };
  const questions = transcriptionQuestions
    .filter(({ itemId }) => itemId === item.id)
    .map(({ prompt, options }, index) => {
      const labels = options.map(({ label }) => label);
      const question = createQuestion(
        {
          type: "transcription",
          itemId: item.id,
          key: index,
          prompt,
          options: labels,
        },
        context,
      );
      for (const field of ["title", "isDone", "isUrgent"]) {
        answeredItem[field] =
          options[question.answerIndex]?.[field] ?? answeredItem[field];
      }
      return {
        question,
        isAboutMark: options.some(({ isDone, isUrgent }) => isDone || isUrgent),
      };
    });
  return { item: answeredItem, questions };
}

/**
 * Returns the Question for a draft whose weekday contradicts its date, and writes the chosen
 * deadline to the draft. Until it is answered, the date applies.
 */
export function resolveDeadlineQuestion(draft, context) {
  const deadlines = [draft.deadline, draft.alternativeDeadline];
  const options = deadlines.map((deadline) =>
    parseISO(deadline).toLocaleDateString(context.locale, {
      weekday: "long",
      month: "short",
      day: "numeric",
    }),
  );
  const prompt = `The day and date in “${draft.sourceDeadlineText}” don't match. When is “${draft.title}” due?`;
  const question = createQuestion(
    { type: "deadline", itemId: draft.id, key: 0, prompt, options },
    context,
  );
  draft.deadline = deadlines[question.answerIndex ?? 0];
  if (draft.matchedTaskChanges?.deadline)
    draft.matchedTaskChanges.deadline = draft.deadline;
  return question;
}
