import {
  createTestApp,
  getStoredTags,
} from "../../../dev/testing/createTestApp";
import { seedTasks } from "../../../dev/testing/seedTasks";
import { getToast } from "../../../dev/testing/toasts";
import { Zone } from "../../domain/zones";
import { selectZone } from "../boardStore";
import { setTagFilter, shareStatusReport } from "../filterActions";

let app;

beforeEach(async () => {
  app = await createTestApp();
});

afterEach(() => jest.restoreAllMocks());

/** Stores `tasks` under the tag "Launch" and returns that tag. */
async function seedLaunchTasks(tasks) {
  await seedTasks(
    app,
    tasks.map((task) => ({ tagNames: ["Launch"], ...task })),
  );
  const tags = getStoredTags(app);
  return tags.find((tag) => tag.name === "Launch");
}

describe("setTagFilter", () => {
  test("selects the first zone with an open task of the tag", async () => {
    const tag = await seedLaunchTasks([
      { title: "Pay rent", zone: Zone.CRITICAL, tagNames: [] },
      { title: "Book the venue", zone: Zone.CRITICAL, isDone: true },
      { title: "Order badges", zone: Zone.DEMANDS },
    ]);

    setTagFilter(app, tag.id);

    expect(app.stores.board.getState()).toMatchObject({
      filterTagId: tag.id,
      selectedZone: Zone.DEMANDS,
    });
  });

  test("keeps the selected zone if it has an open task of the tag", async () => {
    const tag = await seedLaunchTasks([
      { title: "Fix the checkout bug", zone: Zone.CRITICAL },
      { title: "Order badges", zone: Zone.DEMANDS },
    ]);
    selectZone(app, Zone.DEMANDS);

    setTagFilter(app, tag.id);

    expect(app.stores.board.getState().selectedZone).toBe(Zone.DEMANDS);
  });
});

describe("shareStatusReport", () => {
  async function copyReport(tasks) {
    await shareStatusReport(app, await seedLaunchTasks(tasks));
    return app.services.textSharing.copiedTexts[0];
  }

  test("groups the tasks by status, in deadline order", async () => {
    const text = await copyReport([
      { title: "Write the pricing page", delegatedTo: "Sam" },
      { title: "Fix the checkout bug", deadline: "2027-01-12T17:00" },
      {
        title: "Record the demo",
        steps: [{ text: "Script", isDone: true }, "Film", "Edit"],
      },
      { title: "Book the venue", isDone: true },
      { title: "Hold the retro", deferredUntil: "2027-02-01" },
    ]);

    expect(text.split("\n")).toEqual([
      "Launch: status on 11 January 2027",
      "1 of 4 done (25%)",
      "",
      "Done (1)",
      "✓ Book the venue",
      "",
      "In progress (1)",
      "• Record the demo — 1 of 3 steps done",
      "",
      "Open (2)",
      "• Fix the checkout bug — due Tue 12 Jan, 17:00",
      "• Write the pricing page — with Sam",
      "",
      "Planned for later (1)",
      "• Hold the retro",
    ]);
  });

  test.each([
    [{ deadline: "2027-01-11" }, "• Ship — due Mon 11 Jan"],
    [{ deadline: "2028-01-14" }, "• Ship — due Fri, 14 Jan 2028"],
    [{ deadline: "2027-01-10" }, "• Ship — overdue, was due Sun 10 Jan"],
    [
      { deadline: "2027-01-15", delegatedTo: "Sam" },
      "• Ship — with Sam · due Fri 15 Jan",
    ],
    [{ deadline: "2027-01-10", isDone: true }, "✓ Ship"],
    [{ delegatedTo: "Sam", isDone: true }, "✓ Ship — by Sam"],
  ])("writes a task with %j as %j", async (fields, expectedLine) => {
    const text = await copyReport([{ title: "Ship", ...fields }]);

    expect(text.split("\n").at(-1)).toBe(expectedLine);
  });

  test.each([
    ["a note", { title: "Ship", note: "Private" }],
    ["the text of a step", { title: "Ship", steps: ["Private"] }],
    ["a task in the Bin", { title: "Private", deletedAt: 1 }],
    ["a task of another tag", { title: "Private", tagNames: ["Home"] }],
  ])("omits %s", async (_, task) => {
    const text = await copyReport([{ title: "Book the venue" }, task]);

    expect(text).not.toContain("Private");
  });

  test("shares the text that it copies", async () => {
    const text = await copyReport([{ title: "Book the venue" }]);

    expect(app.services.textSharing.sharedTexts).toEqual([text]);
  });

  test("shows an error if the share sheet fails", async () => {
    jest.spyOn(console, "error").mockImplementation(() => {});
    jest
      .spyOn(app.services.textSharing, "shareText")
      .mockRejectedValue(new Error("No activity"));

    await copyReport([{ title: "Book the venue" }]);

    expect(getToast(app).message).toMatch(/^Couldn’t/);
  });
});
