import { useMemo, useState } from "react";
import { useForm } from "react-hook-form";
import { Keyboard } from "react-native";
import { buildRevisionDiff, isRowModified } from "../../domain/plans/revision";
import { validateChangeDescription } from "../../domain/taskValidation";
import { useApp } from "../../hooks/useApp";
import { useLeaveListener } from "../../hooks/useLeaveListener";
import { usePlanRequest } from "../../hooks/usePlanRequest";
import { acceptRevision, requestRevision } from "../../store/planActions";
import { getTextDraft, setTextDraft } from "../../store/textDraftStore";
import { Button } from "../common/Button";
import { ButtonRow } from "../common/ButtonRow";
import { Notice } from "../common/Notice";
import { Sheet } from "../common/Sheet";
import { TextField } from "../common/TextField";
import { RemainingUsesNote } from "../premium/RemainingUsesNote";
import { RequestFailure } from "./RequestFailure";
import { RequestProgress } from "./RequestProgress";
import { RevisionDiff, summarizeDiff } from "./RevisionDiff";

/** Asks what changed, then previews the revision. The description is kept until one is accepted. */
export function RevisionSheet({ task, onClose }) {
  const app = useApp();
  const { isLoading, failure, sendRequest, resetRequest } = usePlanRequest();
  const [revision, setRevision] = useState(null);
  // While saving, the preview keeps the steps from before the commit.
  const [acceptedSteps, setAcceptedSteps] = useState(null);
  const { control, getValues, handleSubmit, reset } = useForm({
    defaultValues: { change: getTextDraft(app, task.id, "change") },
  });
  const steps = acceptedSteps ?? task.steps;
  const rows = useMemo(
    () => (revision ? buildRevisionDiff(steps, revision) : []),
    [steps, revision],
  );

  useLeaveListener(() =>
    setTextDraft(app, task.id, "change", getValues("change")),
  );

  const submitChange = handleSubmit(({ change }) => {
    Keyboard.dismiss();
    setRevision(null);
    sendRequest(async (signal) =>
      setRevision(await requestRevision(app, task.id, change, signal)),
    );
  });

  async function handleAccept() {
    setAcceptedSteps(task.steps);
    if (await acceptRevision(app, task.id, revision)) {
      reset({ change: "" });
      onClose();
    } else {
      setAcceptedSteps(null);
    }
  }

  if (rows.some(isRowModified)) {
    const isSaving = acceptedSteps !== null;
    const footer = (
      <ButtonRow>
        <Button
          variant="secondary"
          label="Reject"
          isDisabled={isSaving}
          onPress={() => setRevision(null)}
        />
        <Button label="Accept" isLoading={isSaving} onPress={handleAccept} />
      </ButtonRow>
    );
    return (
      <Sheet
        title="Your revised plan"
        description={summarizeDiff(rows)}
        footer={footer}
        onClose={onClose}
      >
        <RevisionDiff rows={rows} />
      </Sheet>
    );
  }

  function renderFooter() {
    if (isLoading)
      return (
        <RequestProgress
          message="Revising your plan…"
          onCancel={resetRequest}
        />
      );
    if (failure)
      return (
        <RequestFailure
          failure={failure}
          onRetry={() => submitChange()}
          onEditManually={onClose}
        />
      );
    return (
      <>
        {revision && (
          <Notice
            tone="success"
            icon="check"
            message="Your plan still fits, so nothing needs to change. Add more detail if you disagree."
          />
        )}
        <RemainingUsesNote feature="aiPlan" />
        <Button label="Revise plan" onPress={() => submitChange()} />
      </>
    );
  }

  return (
    <Sheet title="Something changed" footer={renderFooter()} onClose={onClose}>
      <TextField
        control={control}
        name="change"
        rules={{ validate: validateChangeDescription }}
        label="What changed?"
        placeholder="The meeting moved to Thursday"
        hint="You’ll see the new plan first. Finished steps never change."
        multiline
        autoFocus
        readOnly={isLoading}
      />
    </Sheet>
  );
}
