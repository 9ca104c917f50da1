const SNAPSHOT_VERSION = 1;

function createSnapshotTask(task) {
  return {
    id: task.id,
    title: task.title,
    zone: task.zone,
    isDone: task.isDone,
    doneAt: task.doneAt,
    isWin: task.isWin,
    deadline: task.deadline,
    note: task.note,
    delegatedTo: task.delegatedTo,
    unsorted: task.unsorted,
    recurrenceRule: task.recurrenceRule,
    rolloverCount: task.rolloverCount,
    createdAt: task.createdAt,
    tagIds: task.tagIds,
    steps: task.steps.map(({ id, text, minutes, isDone }) => ({
      id,
      text,
      minutes,
      isDone,
    })),
  };
}

/** Returns a self-contained copy of the task views `tasks` and of those `tags` that they use. */
export function createSnapshot(tasks, tags) {
  const usedTagIds = new Set(tasks.flatMap((task) => task.tagIds));
  return {
    version: SNAPSHOT_VERSION,
    tasks: tasks.map(createSnapshotTask),
    tags: tags
      .filter((tag) => usedTagIds.has(tag.id))
      .map(({ id, name, color, kind }) => ({ id, name, color, kind })),
  };
}

export function getSnapshotTagsById(snapshot) {
  return new Map(snapshot.tags.map((tag) => [tag.id, tag]));
}

/**
 * Combines the `snapshots` that several devices took of one week, oldest first. Each task appears
 * once: a done copy wins over an open one, and otherwise the later copy wins.
 */
export function mergeSnapshots(snapshots) {
  const tasksById = new Map();
  for (const task of snapshots.flatMap((snapshot) => snapshot.tasks)) {
    if (task.isDone || !tasksById.get(task.id)?.isDone)
      tasksById.set(task.id, task);
  }
  const tagsById = new Map(
    snapshots.flatMap((snapshot) => snapshot.tags).map((tag) => [tag.id, tag]),
  );
  return { tasks: [...tasksById.values()], tags: [...tagsById.values()] };
}
