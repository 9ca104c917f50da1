import { countContents } from "../contents";
import BACKUP from "./version1.json";

const countWithRecords = (records) =>
  countContents({ ...BACKUP, records: { ...BACKUP.records, ...records } });

test("counts a task in the Bin as neither open nor done", () => {
  const task = [
    { isDone: false },
    { isDone: true },
    { isDone: true, deletedAt: 1 },
  ];

  expect(countWithRecords({ task })).toMatchObject({
    openTaskCount: 1,
    doneTaskCount: 1,
    binTaskCount: 1,
  });
});

test("counts two devices' records of one week once", () => {
  const [week] = BACKUP.records.week;

  expect(
    countWithRecords({ week: [week, { ...week, id: "other" }] }).weekCount,
  ).toBe(1);
});

test("counts the draft as a capture", () => {
  expect(countContents(BACKUP).captureCount).toBe(2);
});
