import { suggestDeferral } from "../../domain/deferral";
import { formatCount } from "../../domain/text";
import { useCalendar } from "../../hooks/useCalendar";
import { RowGroup } from "../common/Row";
import { SwitchRow } from "../common/SelectionControls";

/** Offers to keep the items that are due more than two weeks out in Later. */
export function LaterOffer({ items, onEditItems }) {
  const calendar = useCalendar();
  const distantItems = items.filter(
    (item) =>
      item.action === "add" &&
      !item.isExcluded &&
      item.deadline &&
      suggestDeferral(item.deadline, calendar),
  );
  if (distantItems.length === 0) return null;

  function handleChange(isDeferred) {
    onEditItems(
      distantItems.map(({ id, deadline }) => ({
        id,
        deferredUntil: isDeferred ? suggestDeferral(deadline, calendar) : null,
      })),
    );
  }

  return (
    <RowGroup>
      <SwitchRow
        icon="moon"
        label={`Keep ${formatCount(distantItems.length, "task")} in Later`}
        description="Due in more than two weeks. Back on your board in time."
        isChecked={distantItems.every((item) => item.deferredUntil)}
        onChange={handleChange}
      />
    </RowGroup>
  );
}
