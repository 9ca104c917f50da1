import {
  createTestApp,
  getStoredTags,
  getStoredTask,
} from "../../../dev/testing/createTestApp";
import { seedTasks } from "../../../dev/testing/seedTasks";
import { getToast, pressUndo } from "../../../dev/testing/toasts";
import { setTagFilter } from "../filterActions";
import { retireTag, saveActiveTag } from "../tagActions";

const TAG_FIELDS = { color: "#2AA5A0", kind: "role", aliases: ["mum"] };

let app;
let taskId;
let launchTag;

const getLaunchTag = () =>
  app.stores.board.getState().tagsById.get(launchTag.id);

beforeEach(async () => {
  app = await createTestApp();
  [taskId] = await seedTasks(app, [
    { title: "Book the venue", tagNames: ["Launch"] },
  ]);
  [launchTag] = getStoredTags(app);
});

test("creates a tag with a trimmed name", async () => {
  await saveActiveTag(app, { name: " Parent ", ...TAG_FIELDS });

  expect(getStoredTags(app)).toMatchObject([
    { name: "Launch" },
    { name: "Parent", ...TAG_FIELDS },
  ]);
});

test("changes the case of a tag's own name", async () => {
  await saveActiveTag(app, { id: launchTag.id, name: "LAUNCH" });

  expect(getLaunchTag().name).toBe("LAUNCH");
});

test("saves only the first of two concurrent tags with one name", async () => {
  const results = await Promise.all([
    saveActiveTag(app, { name: "Parent", ...TAG_FIELDS }),
    saveActiveTag(app, { name: "parent", ...TAG_FIELDS }),
  ]);

  expect(results).toEqual([true, false]);
});

test("a retired tag stays on its tasks", async () => {
  await retireTag(app, launchTag);

  expect(getStoredTask(app, taskId).tagIds).toEqual([launchTag.id]);
});

test("retiring stores an edit made at the same time", async () => {
  await retireTag(app, { id: launchTag.id, name: "Launch 2026" });

  expect(getLaunchTag()).toMatchObject({
    name: "Launch 2026",
    retiredAt: app.services.getCurrentTime(),
  });
});

test("retiring the filter's tag clears the filter", async () => {
  setTagFilter(app, launchTag.id);

  await retireTag(app, launchTag);

  expect(app.stores.board.getState().filterTagId).toBeNull();
});

test("Undo reactivates a retired tag", async () => {
  await retireTag(app, launchTag);

  await pressUndo(app);

  expect(getLaunchTag().retiredAt).toBeNull();
});

describe("a retired tag whose name an active tag has taken", () => {
  beforeEach(async () => {
    await retireTag(app, launchTag);
    await saveActiveTag(app, { name: "launch", ...TAG_FIELDS });
  });

  test("is not reactivated under that name", async () => {
    await saveActiveTag(app, { id: launchTag.id, name: "Launch" });

    expect(getLaunchTag().retiredAt).not.toBeNull();
    expect(getToast(app).message).toBe(
      "You already have a tag called “launch”.",
    );
  });

  test("is reactivated under another name", async () => {
    await saveActiveTag(app, { id: launchTag.id, name: "Launch 2026" });

    expect(getLaunchTag()).toMatchObject({
      name: "Launch 2026",
      retiredAt: null,
    });
  });
});
