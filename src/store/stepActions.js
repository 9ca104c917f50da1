import { writeRecords } from "../db/records";
import { saveChanges } from "./saveChanges";

export function updateStep(app, stepId, changes) {
  return saveChanges(app, (transaction) =>
    writeRecords(transaction, "step", [{ id: stepId, ...changes }]),
  );
}

export async function setStepDone(app, stepId, isDone) {
  const isSaved = await updateStep(app, stepId, { isDone });
  if (isSaved) app.services.haptics.playImpact();
  return isSaved;
}
