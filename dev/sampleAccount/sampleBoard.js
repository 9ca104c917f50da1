import { subDays } from "date-fns/subDays";
import { addDaysToDate, toDateString } from "../../src/domain/dates";
import { SOMEDAY } from "../../src/domain/deferral";
import { getOccurrenceOnOrAfter } from "../../src/domain/recurrence/getOccurrenceOnOrAfter";
import { Zone } from "../../src/domain/zones";

const { CRITICAL, STRATEGIC, DEMANDS, DRAINS } = Zone;
const EVERY_FRIDAY = "weekly:5";

export const SAMPLE_TAGS = [
  { name: "Launch", kind: "project", aliases: ["Release"] },
  { name: "Finance", kind: "role" },
  { name: "Home", kind: "role" },
  { name: "Hiring", kind: "project" },
];

/** Returns the drafts of the sample tasks on the Board, in Later and in the Bin. */
export function createBoardTasks(now) {
  const today = toDateString(now);
  return [
    {
      title: "File quarterly taxes",
      zone: CRITICAL,
      deadline: `${today}T17:00`,
      tagNames: ["Finance"],
      note: "Stopped at the December receipts. The rest are in the blue folder.",
      steps: [
        { text: "Download bank statements", minutes: 10, isDone: true },
        { text: "Sort the receipts", minutes: 30, isDone: true },
        { text: "Check the totals", minutes: 20 },
        { text: "Submit and pay", minutes: 15 },
      ],
    },
    {
      title: "Fix the checkout bug",
      zone: CRITICAL,
      deadline: addDaysToDate(today, 1),
      tagNames: ["Launch"],
    },
    {
      title: "Send the investor update",
      zone: CRITICAL,
      deadline: addDaysToDate(today, 4),
      tagNames: ["Finance"],
      steps: [
        { text: "Pull the numbers", minutes: 20, isDone: true },
        { text: "Write the highlights", minutes: 30, isDone: true },
        { text: "Add the asks", minutes: 10, isDone: true },
        { text: "Proofread and send", minutes: 10 },
      ],
    },
    { title: "Renew the domain", zone: CRITICAL, isDone: true },
    {
      title: "Pay the water bill",
      zone: CRITICAL,
      isDone: true,
      tagNames: ["Home"],
    },

    {
      title: "Write the pricing page",
      zone: STRATEGIC,
      tagNames: ["Launch"],
      rolloverCount: 3,
    },
    {
      title: "Record the demo video",
      zone: STRATEGIC,
      deadline: addDaysToDate(today, 10),
      tagNames: ["Launch"],
      steps: [
        { text: "Write the script", minutes: 40, isDone: true },
        { text: "Record the screen", minutes: 30 },
        { text: "Trim and add captions", minutes: 45 },
      ],
    },
    {
      title: "Plan Maya’s first week",
      zone: STRATEGIC,
      tagNames: ["Hiring"],
      note: "Ask Sam which project she should start on.",
      rolloverCount: 1,
    },
    { title: "Book a health check", zone: STRATEGIC },
    { title: "Practise Spanish", zone: STRATEGIC },
    {
      title: "Choose the launch venue",
      zone: STRATEGIC,
      isDone: true,
      isWin: true,
      tagNames: ["Launch"],
    },

    {
      title: "Send the timesheet",
      zone: DEMANDS,
      deadline: toDateString(getOccurrenceOnOrAfter(EVERY_FRIDAY, now)),
      recurrenceRule: EVERY_FRIDAY,
    },
    { title: "Reply to the office survey", zone: DEMANDS, isDone: true },
    {
      title: "Order Maya’s laptop",
      zone: DEMANDS,
      isDone: true,
      delegatedTo: "Leo",
      tagNames: ["Hiring"],
    },
    { title: "Pick up the parcel", zone: DEMANDS, isDone: true },

    { title: "Reorganise the bookmarks", zone: DRAINS },
    { title: "Compare coffee grinders", zone: DRAINS, tagNames: ["Home"] },

    {
      title: "Renew the home insurance",
      zone: STRATEGIC,
      deadline: addDaysToDate(today, 40),
      deferredUntil: addDaysToDate(today, 28),
      tagNames: ["Home"],
    },
    { title: "Learn to sail", zone: STRATEGIC, deferredUntil: SOMEDAY },

    {
      title: "Redesign the email signature",
      zone: DRAINS,
      deletedAt: subDays(now, 1).getTime(),
    },
    {
      title: "Join the vendor webinar",
      zone: DEMANDS,
      deletedAt: subDays(now, 4).getTime(),
    },
  ];
}
