import { suggestDeferral } from "../../domain/deferral";
import { formatCount } from "../../domain/text";
import { useCalendar } from "../../hooks/useCalendar";
import { RowGroup } from "../common/Row";
import { SwitchRow } from "../common/SelectionControls";

/** Offers to keep `items`, which are due more than two weeks out, in Later. */
export function LaterOffer({ items, onEditItems }) {
  const calendar = useCalendar();

  function handleChange(isDeferred) {
    onEditItems(
      items.map(({ id, deadline }) => ({
        id,
        deferredUntil: isDeferred ? suggestDeferral(deadline, calendar) : null,
      })),
    );
  }

  return (
    <RowGroup>
      <SwitchRow
        icon="moon"
        label={`Keep ${formatCount(items.length, "task")} in Later`}
        description="Due in more than two weeks. Back on your board in time."
        isChecked={items.every((item) => item.deferredUntil)}
        onChange={handleChange}
      />
    </RowGroup>
  );
}
