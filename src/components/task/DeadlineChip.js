import { useDeadlineStatus } from "../../hooks/useDeadlineStatus";
import { Chip } from "../common/Chip";

export function DeadlineChip({ deadline }) {
  const { label, isDue } = useDeadlineStatus(deadline);
  return (
    <Chip icon="calendar" label={label} tone={isDue ? "danger" : "plain"} />
  );
}
