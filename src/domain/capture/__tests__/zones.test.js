import { classifyTask } from "..";
import { createContext, getItems } from "./support";

const ARCHIVED = { isDone: true, isArchived: true };

test.each([
  ["tax filing due Fri", 1, "Due Friday"],
  ["pay rent Jan 18", 1, "Due in a week"],
  ["pay rent due Jan 4", 1, "Overdue"],
  ["pay overdue electricity bill", 1, "Sounds urgent"],
  ["the server is down", 1, "Emergency"],
  ["★ browse sofas", 1, "Marked urgent"],
  ["zxqv tomorrow", 1, "Due tomorrow"],
  ["pay rent Jan 19", 2, "Money"],
  ["learn Spanish", 2, "Study"],
  ["pick up prescriptions", 2, "Health"],
  ["watch lecture 4", 2, "Study"],
  ["fix scroll bug", 2, "Deliverable"],
  ["call Grandma", 2, "Relationships"],
  ["zxqv", 2, "Best guess"],
  ["buy milk today", 3, "Errand"],
  ["buy toilet paper", 3, "Errand"],
  ["call Bill", 3, "Call or message"],
  ["submit expense report", 3, "Admin"],
  ["cancel Netflix", 3, "Admin"],
  ["scroll news", 4, "Time sink"],
  ["watch TV tonight", 4, "Time sink"],
])("puts %j in zone %i because of %j", (text, zone, reason) => {
  expect(getItems(text)).toMatchObject([{ zone, reason }]);
});

test("uses the header when the title has no keyword", () => {
  expect(getItems("Groceries:\nquinoa")).toMatchObject([{ zone: 3 }]);
});

describe("history", () => {
  test("gives a title the zone that it had last", () => {
    const tasks = [
      { title: "Water plants", zone: 4, createdAt: 2, ...ARCHIVED },
      { title: "Water plants", zone: 1, createdAt: 1, ...ARCHIVED },
    ];

    expect(getItems("water the plants", { tasks })).toMatchObject([
      { zone: 4, reason: "Same as last time" },
    ]);
  });

  test("does not apply to a task that is urgent now", () => {
    const tasks = [{ title: "Pay rent", zone: 4, ...ARCHIVED }];

    expect(getItems("pay rent tomorrow", { tasks })).toMatchObject([
      { zone: 1 },
    ]);
  });

  test("excludes unsorted tasks", () => {
    const tasks = [{ title: "Scroll news", unsorted: true, ...ARCHIVED }];

    expect(getItems("scroll news", { tasks })).toMatchObject([{ zone: 4 }]);
  });
});

describe("classifyTask", () => {
  test("uses the stored deadline", () => {
    const context = createContext({
      tasks: [{ title: "Pay rent", deadline: "2027-01-12T17:00" }],
    });

    expect(classifyTask(context.tasks[0], context)).toEqual({
      zone: 1,
      reason: "Due tomorrow",
    });
  });

  test("does not use the task as its own history", () => {
    const context = createContext({ tasks: [{ title: "Buy milk", zone: 2 }] });

    expect(classifyTask(context.tasks[0], context).zone).toBe(3);
  });

  test("uses the history of another task", () => {
    const context = createContext({
      tasks: [
        { title: "Buy milk", unsorted: true },
        { title: "Buy milk", zone: 4, ...ARCHIVED },
      ],
    });

    expect(classifyTask(context.tasks[0], context).zone).toBe(4);
  });
});

test.each([
  ["call Ana", 2],
  ["buy stamps", 3],
])("under an important header sorts %j into zone %i", (line, zone) => {
  expect(getItems(`Fundraising:\n${line}`)).toMatchObject([{ zone }]);
});
