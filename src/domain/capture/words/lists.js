import { parseList, parseSet } from "./wordList";

/** A list title contains one of these. "To do" is normalized to "todo" first. */
export const LIST_NOUNS = parseSet(`
  todo, todos, task, tasks, list, checklist, dump, braindump, reminders, priorities, things,
  stuff, notes, items, actions, steps, week, jobs, untitled, syllabus, goals, plan, planner`);

/** A short first line that ends in one of these is a title: "Work tasks". */
export const TITLE_SUFFIXES = parseSet(
  `todo, todos, tasks, list, checklist, syllabus, jobs, chores, errands`,
);

/** First lines that are titles, although "guest list" is a task. */
export const NAMED_LISTS = parseSet(
  `shopping list, grocery list, packing list, reading list, work list, s list`,
);

/** The other words that a list title may contain. */
export const LIST_TITLE_WORDS = parseSet(`
  my, our, the, a, this, for, of, to, do, get, done, brain, daily, weekly, s, action, next, top,
  main, master, random, misc, other, more, some, few, quick, open, here, is, are, what, i, we,
  need, have, got, ve, all, that, remember, on, mind, ok, okay, so, must, still, much, many, too, lots, ugh`);

/** Headers and table cells that mark their lines as done. */
export const DONE_LABELS = parseSet(`
  done, completed, complete, finished, wins, closed, already done, done today, done this week,
  checked items, completed items, completed tasks`);

/** Headers and table cells that mark their lines as urgent. */
export const URGENT_LABELS = parseSet(
  `urgent, asap, critical, starred, high priority, top priority, urgent tasks, urgent stuff`,
);

/** Headers and table cells that name the state of an ordinary open task. */
export const OPEN_LABELS = parseSet(`
  open, todo, doing, in progress, not started, not done, pending, remaining, outstanding, not urgent,
  non urgent, low priority`);

/** The values of a status or priority column that set its flag. */
export const AFFIRMATIVE_CELLS = parseSet(`x, y, yes, true, 1`);
export const HIGH_PRIORITY_CELLS = parseSet(`high, highest, p0, p1, a`);

/** Table column names by the field that they fill. Other columns go to the note. */
export const COLUMN_NAMES = {
  title: parseSet(`
    task, tasks, task name, title, todo, item, action, action item, assignment, deliverable, what,
    activity, milestone`),
  fallbackTitle: parseSet(
    `name, description, summary, topic, subject, content, reading`,
  ),
  deadline: parseSet(
    `due, due date, due by, due on, deadline, date, when, day, time, by`,
  ),
  status: parseSet(`status, done, complete, completed, state`),
  priority: parseSet(`priority, urgent, urgency, prio`),
  project: parseSet(`project, category, list, tag, area, course, class`),
  note: parseSet(`note, notes, comment, comments, details`),
  person: parseSet(`owner, assignee, assigned to, who`),
};

/** Labels of the lines that describe a course: "Instructor: Dr. Alvarez". */
export const COURSE_INFO_LABELS = parseList(`
  instructor, instructors, professor, lecturer, ta, tas, teaching assistant, office, office hours,
  email, e-mail, phone, lecture, lectures, class time, class times, meets, time, location, room,
  credits, prerequisite, prerequisites, textbook, required text, website, grading, term, semester`);

/** Section titles of a syllabus. The course is the project, so these are not tags. */
export const SYLLABUS_SECTIONS = parseSet(`
  syllabus, course syllabus, schedule, course schedule, class schedule, weekly schedule, calendar,
  course calendar, assignments, homework, readings, exams, quizzes, important dates, key dates,
  due dates, deadlines`);

export const SIGN_OFFS = parseSet(`
  thanks, many thanks, thanks so much, thank you, best, all the best, best wishes, regards,
  best regards, kind regards, cheers, sincerely`);
