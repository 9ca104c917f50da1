import { describeTimeToDeadline } from "../../domain/focus";
import { useAppStore } from "../../hooks/useApp";
import { useDeadlineStatus } from "../../hooks/useDeadlineStatus";
import { Chip, ChipRow, ZoneChip } from "../common/Chip";

function TimeToDeadlineChip({ deadline }) {
  const { isDue } = useDeadlineStatus(deadline);
  const label = useAppStore("clock", (state) =>
    describeTimeToDeadline(deadline, state.now),
  );
  return (
    <Chip icon="calendar" label={label} tone={isDue ? "danger" : "plain"} />
  );
}

/** The chips that say why Focus shows `task`. With `isSelected`, the user chose it. */
export function FocusReasons({ task, isSelected, style }) {
  return (
    <ChipRow style={style}>
      <ZoneChip zone={task.zone} />
      {task.deadline && <TimeToDeadlineChip deadline={task.deadline} />}
      {isSelected && <Chip icon="target" label="Your pick" />}
      {!isSelected && !task.deadline && (
        <Chip icon="arrow-up" label="Next on your board" />
      )}
    </ChipRow>
  );
}
