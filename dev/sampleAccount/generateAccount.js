import { parseISO } from "date-fns/parseISO";
import { addDaysToDate } from "../../src/domain/dates";
import { Zone } from "../../src/domain/zones";
import { PLANS } from "./plans";
import { createRandom } from "./random";

const { CRITICAL, STRATEGIC, DEMANDS, DRAINS } = Zone;

// A repeated value is picked more often.
const ZONE_CHOICES = [
  CRITICAL,
  CRITICAL,
  CRITICAL,
  STRATEGIC,
  STRATEGIC,
  STRATEGIC,
  DEMANDS,
  DEMANDS,
  DRAINS,
];
const ROLLOVER_COUNT_CHOICES = [0, 0, 0, 0, 0, 0, 1, 1, 2, 3];

const TAGS = [
  { name: "Launch", kind: "project" },
  { name: "Finance", kind: "role" },
  { name: "Website", kind: "project" },
  { name: "Hiring", kind: "project" },
  { name: "Manager", kind: "role" },
  { name: "Research", kind: "project" },
  { name: "Annual report", kind: "deliverable" },
  { name: "Board deck", kind: "deliverable" },
];
const ACTIONS = [
  { verb: "Draft", steps: PLANS.write },
  { verb: "Rewrite", steps: PLANS.write },
  { verb: "Summarise", steps: PLANS.write },
  { verb: "Fix", steps: PLANS.fix },
  { verb: "Correct", steps: PLANS.fix },
  { verb: "Present", steps: PLANS.prepare },
  { verb: "Review", steps: PLANS.prepare },
  { verb: "Submit", steps: PLANS.file },
  { verb: "File", steps: PLANS.file },
  { verb: "Price", steps: PLANS.compare },
];
const TOPICS = [
  "onboarding",
  "pricing",
  "supplier",
  "security",
  "travel",
  "marketing",
  "support",
  "payroll",
  "training",
  "warehouse",
  "insurance",
  "partner",
];
const DOCUMENTS = [
  "plan",
  "budget",
  "contract",
  "report",
  "checklist",
  "proposal",
  "survey",
  "invoice",
  "slides",
  "schedule",
];
const NAMES = ["Ana", "Leo", "Maya", "Priya", "Sam", "Tomás", "Wei", "Zoë"];
const NOTES = [
  "Stopped halfway through the second section.",
  "The latest numbers are in the shared folder.",
  "Waiting for a reply. Chase on Thursday.",
  "Keep it to one page this time.",
  "Last year’s version is a good starting point.",
];

function generateTask(random, maxRolloverCount) {
  const { verb, steps } = random.pickItem(ACTIONS);
  const subject = `${random.pickItem(TOPICS)} ${random.pickItem(DOCUMENTS)}`;
  return {
    title: `${verb} the ${subject} for ${random.pickItem(NAMES)}`,
    zone: random.pickItem(ZONE_CHOICES),
    tagNames: TAGS.filter((_, index) =>
      random.getBoolean(0.3 / (index + 1)),
    ).map((tag) => tag.name),
    steps: random.getBoolean(0.3) ? steps : [],
    note: random.getBoolean(0.2) ? random.pickItem(NOTES) : null,
    rolloverCount: Math.min(
      random.pickItem(ROLLOVER_COUNT_CHOICES),
      maxRolloverCount,
    ),
  };
}

function generateArchivedTask(random, weekCount) {
  const weekOffset = 1 + random.getInteger(weekCount);
  return {
    ...generateTask(random, weekCount - weekOffset),
    weekOffset,
    dueDayIndex: random.getBoolean(0.4) ? random.getInteger(7) : undefined,
  };
}

function generateOpenTask(random, weekCount, today) {
  const task = generateTask(random, weekCount);
  const doneStepCount = random.getInteger(task.steps.length);
  return {
    ...task,
    steps: task.steps.map((step, index) => ({
      ...step,
      isDone: index < doneStepCount,
    })),
    deadline: random.getBoolean(0.4)
      ? addDaysToDate(today, random.getInteger(21))
      : null,
  };
}

function generateLaterTask(random, today) {
  const deferredUntil = addDaysToDate(today, 30 + random.getInteger(60));
  return { ...generateTask(random, 0), deferredUntil };
}

function generateBinTask(random, today) {
  const deletionDate = addDaysToDate(today, -random.getInteger(6));
  return {
    ...generateTask(random, 0),
    deletedAt: parseISO(deletionDate).getTime(),
  };
}

const generateList = (length, generateItem) =>
  Array.from({ length }, generateItem);

export function generateTitles(count, seed) {
  const random = createRandom(seed);
  return generateList(count, () => generateTask(random, 0).title);
}

/** Returns an account for `storeAccount`. Equal arguments give an equal account. */
export function generateAccount({
  weekCount,
  archivedTaskCount,
  openTaskCount,
  laterTaskCount,
  binTaskCount,
  seed,
  today,
}) {
  const random = createRandom(seed);
  // These come first, so one seed gives the same Board with any length of history.
  const unarchivedTasks = [
    ...generateList(openTaskCount, () =>
      generateOpenTask(random, weekCount, today),
    ),
    ...generateList(laterTaskCount, () => generateLaterTask(random, today)),
    ...generateList(binTaskCount, () => generateBinTask(random, today)),
  ];
  const archivedTasks = generateList(
    weekCount > 0 ? archivedTaskCount : 0,
    () => generateArchivedTask(random, weekCount),
  );
  return {
    weekCount,
    tags: TAGS,
    tasks: [...archivedTasks, ...unarchivedTasks],
  };
}
