import { writeRecords } from "../db/records";
import { getTags } from "../db/tags";
import { validateTagName } from "../domain/tags";
import { saveChanges } from "./saveChanges";
import { showToast, showUndoToast } from "./toastStore";

/**
 * Stores an active tag, which is new if it has no `id`. If `name` is invalid or taken, it shows
 * why and returns false.
 */
export async function saveActiveTag(
  app,
  { id = app.services.createId(), name, ...fields },
) {
  let nameError;
  const isCommitted = await saveChanges(app, async (transaction) => {
    const otherTags = (await getTags(transaction)).filter(
      (tag) => tag.id !== id,
    );
    nameError = validateTagName(name, otherTags);
    if (nameError) return;
    await writeRecords(transaction, "tag", [
      { ...fields, id, name: name.trim(), retiredAt: null },
    ]);
  });
  if (nameError) showToast(app, nameError);
  return isCommitted && !nameError;
}

/** Retires a tag, and stores the edits in `fields` with it. */
export async function retireTag(app, { id, ...fields }) {
  const name = fields.name.trim();
  const isSaved = await saveChanges(app, (transaction) =>
    writeRecords(transaction, "tag", [
      { ...fields, id, name, retiredAt: transaction.now },
    ]),
  );
  if (isSaved)
    showUndoToast(app, `“${name}” is retired`, () =>
      saveActiveTag(app, { id, name }),
    );
  return isSaved;
}
