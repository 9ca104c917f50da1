export function computeWeekStatistics(snapshot) {
  return { doneCount: snapshot.tasks.filter((task) => task.isDone).length };
}
