import { useState } from "react";
import { isDeferredPastDeadline } from "../../domain/deferral";
import { Sheet } from "../common/Sheet";
import { DeadlineResolutions } from "./DeadlineResolutions";
import { DeferralChoices } from "./DeferralChoices";

/**
 * Closes and calls `onChange({ deferredUntil, deadline })`. A null `deferredUntil` puts the task
 * on the Board, and `deadline` changes only if the user agrees.
 */
export function LaterSheet({
  deadline = null,
  deferredUntil = null,
  onChange,
  onClose,
}) {
  const [conflict, setConflict] = useState(null);

  function submitChanges(changes) {
    onClose();
    onChange(changes);
  }

  function handleSelectDate(date) {
    const changes = { deferredUntil: date, deadline };
    if (date && isDeferredPastDeadline(changes)) setConflict(changes);
    else submitChanges(changes);
  }

  return (
    <Sheet
      title={conflict ? "What about the deadline?" : "Put off until"}
      onClose={onClose}
    >
      {conflict ? (
        <DeadlineResolutions
          conflict={conflict}
          onSelect={submitChanges}
          onCancel={() => setConflict(null)}
        />
      ) : (
        <DeferralChoices
          deadline={deadline}
          deferredUntil={deferredUntil}
          onSelect={handleSelectDate}
        />
      )}
    </Sheet>
  );
}
