import {
  computeWeekStatistics,
  stackZoneValues,
  sumStatistics,
} from "../statistics";
import { createTask } from "./fixtures";

const LAUNCH_TAG = { id: "launch", name: "Launch", color: "#378ADD" };
const HOME_TAG = { id: "home", name: "Home", color: "#2AA5A0" };

test("an open task adds no count, minutes or tag", () => {
  const tasks = [
    createTask({ tagIds: ["launch"], steps: [{ minutes: 30, isDone: true }] }),
  ];

  const statistics = computeWeekStatistics({ tasks, tags: [LAUNCH_TAG] });

  expect(statistics).toEqual(computeWeekStatistics({ tasks: [], tags: [] }));
});

test("sums the step estimates of done tasks by zone", () => {
  const steps = [{ minutes: 30 }, { minutes: null }, { minutes: 15 }];
  const tasks = [createTask({ zone: 3, isDone: true, steps })];

  const { zoneMinutes } = computeWeekStatistics({ tasks, tags: [] });

  expect(zoneMinutes).toEqual({ 1: 0, 2: 0, 3: 45, 4: 0 });
});

test("ranks tags by their done tasks", () => {
  const tasks = [
    createTask({ isDone: true, tagIds: ["home", "launch"] }),
    createTask({ isDone: true, tagIds: ["launch"] }),
  ];

  const { tags } = computeWeekStatistics({
    tasks,
    tags: [HOME_TAG, LAUNCH_TAG],
  });

  expect(tags).toEqual([
    { ...LAUNCH_TAG, doneCount: 2 },
    { ...HOME_TAG, doneCount: 1 },
  ]);
});

test("a tag renamed between weeks is summed under its later name", () => {
  const tasks = [createTask({ isDone: true, tagIds: ["launch"] })];
  const weeks = ["Launch", "Release"].map((name) =>
    computeWeekStatistics({ tasks, tags: [{ ...LAUNCH_TAG, name }] }),
  );

  expect(sumStatistics(weeks).tags).toMatchObject([
    { name: "Release", doneCount: 2 },
  ]);
});

test("tags of one name that were merged after their weeks closed count as one", () => {
  const weeks = [
    LAUNCH_TAG,
    { ...LAUNCH_TAG, id: "other", name: "launch" },
  ].map((tag) =>
    computeWeekStatistics({
      tasks: [createTask({ isDone: true, tagIds: [tag.id] })],
      tags: [tag],
    }),
  );

  expect(sumStatistics(weeks).tags).toMatchObject([
    { name: "launch", doneCount: 2 },
  ]);
});

describe("stackZoneValues", () => {
  test("separates proportional segments by the gap", () => {
    expect(stackZoneValues({ 1: 1, 2: 0, 3: 3, 4: 0 }, 100, 2)).toEqual([
      { zone: 1, offset: 1, length: 23 },
      { zone: 3, offset: 26, length: 73 },
    ]);
  });

  test("gives a single zone the total length", () => {
    expect(stackZoneValues({ 1: 0, 2: 5, 3: 0, 4: 0 }, 100, 2)).toEqual([
      { zone: 2, offset: 0, length: 100 },
    ]);
  });

  test("keeps a segment that is shorter than the gap visible", () => {
    const [segment] = stackZoneValues({ 1: 1, 2: 99, 3: 0, 4: 0 }, 100, 2);

    expect(segment.length).toBe(0.5);
  });
});
