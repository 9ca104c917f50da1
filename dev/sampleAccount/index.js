import { getCalendar } from "../../src/store/boardStore";
import { generateAccount } from "./generateAccount";
import { SAMPLE_TAGS, createBoardTasks } from "./sampleBoard";
import { ARCHIVED_TASKS, CLOSED_WEEK_COUNT } from "./sampleHistory";
import { storeAccount } from "./storeAccount";

/** Fills an empty `app` with a full Board and eight closed weeks, dated relative to today. */
export function loadSampleAccount(app) {
  return storeAccount(app, {
    weekCount: CLOSED_WEEK_COUNT,
    tags: SAMPLE_TAGS,
    tasks: [
      ...ARCHIVED_TASKS,
      ...createBoardTasks(app.services.getCurrentTime()),
    ],
  });
}

/**
 * Fills an empty `app` with content that `seed` determines. With `weekCount` 0 nothing is archived.
 */
export function loadGeneratedAccount(
  app,
  {
    weekCount = 260,
    archivedTaskCount = 10_000,
    openTaskCount = 40,
    laterTaskCount = 0,
    binTaskCount = 0,
    seed = 1,
  } = {},
) {
  const { today } = getCalendar(app);
  return storeAccount(
    app,
    generateAccount({
      weekCount,
      archivedTaskCount,
      openTaskCount,
      laterTaskCount,
      binTaskCount,
      seed,
      today,
    }),
  );
}
