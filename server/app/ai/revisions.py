from collections.abc import Sequence

from app.ai.schemas import MAX_STEPS_PER_TASK, IdentifiedStep, Revision


def sanitize_revision(revision: Revision, existing_steps: Sequence[IdentifiedStep]) -> Revision:
    """Return `revision` without done steps, and with each id naming one undone existing step."""
    done_ids = {step.id for step in existing_steps if step.is_done}
    unused_ids = {step.id for step in existing_steps} - done_ids
    steps = []
    for step in revision.steps:
        if step.id in unused_ids:
            unused_ids.remove(step.id)
            steps.append(step)
        elif step.id not in done_ids:
            steps.append(step.model_copy(update={"id": None}))
    return Revision(steps=steps[: MAX_STEPS_PER_TASK - len(done_ids)])
