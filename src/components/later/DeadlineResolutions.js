import { formatAbsoluteDeadline } from "../../domain/deadlines";
import { SOMEDAY, getDeadlineResolutions } from "../../domain/deferral";
import { useCalendar } from "../../hooks/useCalendar";
import { Button } from "../common/Button";
import { Row, RowGroup } from "../common/Row";
import { Text } from "../common/Text";

const RESOLUTION_ROWS = {
  move: { icon: "arrow-right", label: "Move the deadline too" },
  keep: { icon: "flag", label: "Keep the deadline" },
  remove: { icon: "x", label: "Remove the deadline" },
};

function describeResolution(type, deferredUntil, locale) {
  if (deferredUntil === SOMEDAY) return "Waits in Later until you want it";
  const dateLabel = formatAbsoluteDeadline(deferredUntil, locale);
  return type === "move"
    ? `Back and due on ${dateLabel}`
    : `Back on ${dateLabel}`;
}

/** Asks what happens to `conflict.deadline`, which is earlier than `conflict.deferredUntil`. */
export function DeadlineResolutions({ conflict, onSelect, onCancel }) {
  const calendar = useCalendar();
  return (
    <>
      <Text color="secondaryText">
        It’s due {formatAbsoluteDeadline(conflict.deadline, calendar.locale)},
        before it would come back.
      </Text>
      <RowGroup>
        {getDeadlineResolutions(conflict, calendar).map(
          ({ type, ...changes }) => (
            <Row
              key={type}
              {...RESOLUTION_ROWS[type]}
              description={describeResolution(
                type,
                changes.deferredUntil,
                calendar.locale,
              )}
              trailing={null}
              onPress={() => onSelect(changes)}
            />
          ),
        )}
      </RowGroup>
      <Button variant="plain" label="Choose another day" onPress={onCancel} />
    </>
  );
}
