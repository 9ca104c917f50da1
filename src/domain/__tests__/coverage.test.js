import { getCoverage, getCoverageByTagId } from "../coverage";

test.each([
  [0, 0, 0],
  [0, 4, 0],
  [1, 4, 25],
  [2, 3, 67],
  [4, 4, 100],
  [1, 500, 1],
  [499, 500, 99],
])("%i done of %i is %i percent", (doneCount, totalCount, percent) => {
  const tasks = Array.from({ length: totalCount }, (_, index) => ({
    isDone: index < doneCount,
  }));

  expect(getCoverage(tasks)).toEqual({ doneCount, totalCount, percent });
});

test("counts a task under each of its tags", () => {
  const tasks = [
    { isDone: true, tagIds: ["launch", "finance"] },
    { isDone: false, tagIds: ["launch"] },
    { isDone: false, tagIds: [] },
  ];

  expect(Object.fromEntries(getCoverageByTagId(tasks))).toEqual({
    launch: { doneCount: 1, totalCount: 2, percent: 50 },
    finance: { doneCount: 1, totalCount: 1, percent: 100 },
  });
});
