import { writeRecords } from "../db/records";
import { getDeletedTagsInUse } from "../db/sync";
import { getTags } from "../db/tags";
import { MAX_TAG_ALIASES } from "../domain/limits";
import { createTaskTag } from "../domain/records";
import { findActiveTagByName, selectActiveTags } from "../domain/tags";
import { normalizeName } from "../domain/text";

/** Returns the groups of active tags that share a name, each ordered by id. */
function findDuplicateGroups(tags) {
  const groupsByName = new Map();
  for (const tag of selectActiveTags(tags).sort((a, b) =>
    a.id < b.id ? -1 : 1,
  )) {
    const name = normalizeName(tag.name);
    groupsByName.set(name, [...(groupsByName.get(name) ?? []), tag]);
  }
  return [...groupsByName.values()].filter((group) => group.length > 1);
}

async function deleteDuplicateTags(transaction) {
  for (const group of findDuplicateGroups(await getTags(transaction))) {
    const [keptTag, ...duplicates] = group;
    const aliases = [...new Set(group.flatMap((tag) => tag.aliases))].slice(
      0,
      MAX_TAG_ALIASES,
    );
    await writeRecords(transaction, "tag", [
      { id: keptTag.id, aliases },
      ...duplicates.map(({ id }) => ({ id, deletedAt: transaction.now })),
    ]);
  }
}

async function repointTaskTags(transaction) {
  for (const { tag, taskIds } of await getDeletedTagsInUse(transaction)) {
    const keptTag = findActiveTagByName(await getTags(transaction), tag.name);
    if (keptTag) {
      const edits = taskIds.flatMap((taskId) => [
        { ...createTaskTag(taskId, tag.id), deletedAt: transaction.now },
        createTaskTag(taskId, keptTag.id),
      ]);
      await writeRecords(transaction, "taskTag", edits);
    } else {
      // One of the two was renamed or retired after the merge, so `tag` is no longer a duplicate.
      await writeRecords(transaction, "tag", [{ id: tag.id, deletedAt: null }]);
    }
  }
}

/** Merges active tags of the same name. Every device keeps the smallest id, so they all agree. */
export async function mergeDuplicateTags(transaction) {
  await deleteDuplicateTags(transaction);
  await repointTaskTags(transaction);
}
