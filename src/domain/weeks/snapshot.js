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
