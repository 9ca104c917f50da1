import { formatCount } from "../../domain/text";
import { Button } from "../common/Button";
import { EmptyState } from "../common/EmptyState";
import { GoToBoardButton } from "../common/GoToBoardButton";
import { ScreenBody, ScreenFooter } from "../common/Screen";

/** The end of the queue: every task is either done or one of `skippedCount` skipped ones. */
export function FocusEmptyState({ skippedCount, filterTag, onRestart }) {
  const hasSkippedTasks = skippedCount > 0;
  const subject = filterTag ? `Nothing in ${filterTag.name}` : "Nothing";

  return (
    <>
      <ScreenBody>
        {hasSkippedTasks ? (
          <EmptyState
            icon="coffee"
            tone="highlight"
            title="That’s everything"
            message={`You set ${formatCount(skippedCount, "task")} aside for now.\nTake a break, or look again.`}
          />
        ) : (
          <EmptyState
            title="All clear"
            message={`${subject} needs you right now.\nEnjoy the quiet.`}
          />
        )}
      </ScreenBody>
      <ScreenFooter hasDivider={false}>
        {hasSkippedTasks && <Button label="Look again" onPress={onRestart} />}
        <GoToBoardButton variant={hasSkippedTasks ? "secondary" : "primary"} />
      </ScreenFooter>
    </>
  );
}
