import { writeNewTasks } from "../../src/store/newTasks";

/**
 * Stores `tasks` and returns their ids. Each is a task's fields, with optional `tagNames` and
 * `steps` (strings or step fields).
 */
export function seedTasks(app, tasks) {
  const drafts = tasks.map(({ steps = [], tagNames = [], ...fields }) => ({
    ...fields,
    tagNames,
    steps: steps.map((step) =>
      typeof step === "string" ? { text: step } : step,
    ),
  }));
  return app.database.write((transaction) =>
    writeNewTasks(app, transaction, drafts),
  );
}
