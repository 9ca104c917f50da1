import { writeRecords } from "../db/records";
import { getTags } from "../db/tags";
import { getTask } from "../db/tasks";
import { createTaskTag } from "../domain/records";
import { findActiveTagByName, previewTags } from "../domain/tags";
import { saveChanges } from "./saveChanges";

/** Returns a Map from each of `tagNames` to the id of its active tag, creating missing tags. */
export async function ensureTags(app, transaction, tagNames) {
  const storedTags = await getTags(transaction);
  const newTags = previewTags(storedTags, tagNames)
    .slice(storedTags.length)
    .map((tag) => ({ ...tag, id: app.services.createId() }));
  await writeRecords(transaction, "tag", newTags);

  const tags = [...storedTags, ...newTags];
  return new Map(
    [...new Set(tagNames)].map((name) => [
      name,
      findActiveTagByName(tags, name).id,
    ]),
  );
}

/** Makes `tagNames` the tags of a task. A retired tag stays on the task while it is named. */
export function setTaskTags(app, taskId, tagNames) {
  return saveChanges(app, async (transaction) => {
    const { tagIds } = await getTask(transaction, taskId);
    const currentTags = (await getTags(transaction)).filter((tag) =>
      tagIds.includes(tag.id),
    );
    const removedTags = currentTags.filter(
      (tag) => !tagNames.includes(tag.name),
    );
    const addedNames = tagNames.filter(
      (name) => !currentTags.some((tag) => tag.name === name),
    );
    const addedTagIds = [
      ...(await ensureTags(app, transaction, addedNames)).values(),
    ];

    await writeRecords(transaction, "taskTag", [
      ...removedTags.map((tag) => ({
        ...createTaskTag(taskId, tag.id),
        deletedAt: transaction.now,
      })),
      ...addedTagIds.map((tagId) => createTaskTag(taskId, tagId)),
    ]);
  });
}
