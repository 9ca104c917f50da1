/** Sets fields of the preview's fake notifier (see dev/fakes/notifier.js). */
export function configureNotifier(page, fields) {
  return page.evaluate((values) => {
    Object.assign(globalThis.quadrille.app.services.notifier, values);
  }, fields);
}

/** Returns `{ promptCount, reminders }` of the preview's fake notifier. */
export function getNotifierState(page) {
  return page.evaluate(() => {
    const { promptCount, scheduledReminders } =
      globalThis.quadrille.app.services.notifier;
    return { promptCount, reminders: [...scheduledReminders.values()] };
  });
}

export function tapReminder(page, taskId) {
  return page.evaluate(
    (id) => globalThis.quadrille.app.services.notifier.tapReminder(id),
    taskId,
  );
}
