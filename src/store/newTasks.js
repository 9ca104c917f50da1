import { writeRecords } from "../db/records";
import { createTaskTag } from "../domain/records";
import { ensureTags } from "./taskTagActions";

/** Creates a task from each of `drafts`, which is its fields with `steps` and `tagNames`. Returns the ids. */
export async function writeNewTasks(app, transaction, drafts) {
  const { createId } = app.services;
  const tagIdsByName = await ensureTags(
    app,
    transaction,
    drafts.flatMap((draft) => draft.tagNames),
  );
  const records = { task: [], step: [], taskTag: [] };

  drafts.forEach(({ steps, tagNames, ...fields }, index) => {
    // Distinct createdAt values keep the tasks in the order in which they were written.
    const task = {
      id: createId(),
      createdAt: transaction.now + index,
      doneAt: fields.isDone ? transaction.now : null,
      ...fields,
    };
    records.task.push(task);
    records.step.push(
      ...steps.map((step, order) => ({
        id: createId(),
        taskId: task.id,
        order,
        ...step,
      })),
    );
    records.taskTag.push(
      ...tagNames.map((name) => createTaskTag(task.id, tagIdsByName.get(name))),
    );
  });

  for (const [kind, edits] of Object.entries(records))
    await writeRecords(transaction, kind, edits);
  return records.task.map((task) => task.id);
}
