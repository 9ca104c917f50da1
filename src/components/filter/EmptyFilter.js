import { useApp } from "../../hooks/useApp";
import { useFilterTag } from "../../hooks/useFilterTag";
import { setTagFilter } from "../../store/filterActions";
import { Button } from "../common/Button";
import { EmptyState } from "../common/EmptyState";
import { ScreenBody } from "../common/Screen";

/** Replaces the zones when no task on the Board has the filter's tag. */
export function EmptyFilter() {
  const app = useApp();
  const tag = useFilterTag();
  return (
    <ScreenBody>
      <EmptyState
        icon="tag"
        title="Nothing this week"
        message={`No task on your board is tagged “${tag.name}”.`}
      >
        <Button
          label="Show all tasks"
          onPress={() => setTagFilter(app, null)}
        />
      </EmptyState>
    </ScreenBody>
  );
}
