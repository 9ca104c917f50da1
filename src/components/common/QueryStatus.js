import { Button } from "./Button";
import { EmptyState } from "./EmptyState";
import { ListSkeleton } from "./ListSkeleton";
import { ScreenBody } from "./Screen";

/** The body of a screen whose database `query` is loading or has failed. `subject` is a plural noun. */
export function QueryStatus({ query, subject }) {
  if (!query.error)
    return (
      <ScreenBody>
        <ListSkeleton label={`Loading your ${subject}`} />
      </ScreenBody>
    );
  return (
    <ScreenBody>
      <EmptyState
        icon="alert-circle"
        tone="danger"
        title={`Couldn’t read your ${subject}`}
        message="They’re still on this phone. Try again, or close and reopen Quadrille."
      >
        <Button label="Try again" onPress={query.reload} />
      </EmptyState>
    </ScreenBody>
  );
}
