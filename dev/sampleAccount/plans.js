/** Steps that fit many tasks of one type. */
export const PLANS = {
  write: [
    { text: "Outline the main points", minutes: 20 },
    { text: "Write the first draft", minutes: 75 },
    { text: "Edit and send", minutes: 25 },
  ],
  fix: [
    { text: "Find the cause", minutes: 45 },
    { text: "Make the fix", minutes: 60 },
    { text: "Check that it holds", minutes: 15 },
  ],
  prepare: [
    { text: "Read the background", minutes: 30 },
    { text: "List the questions", minutes: 15 },
    { text: "Hold the meeting", minutes: 45 },
    { text: "Write up the notes", minutes: 15 },
  ],
  file: [
    { text: "Gather the paperwork", minutes: 25 },
    { text: "Fill in the form", minutes: 30 },
    { text: "Submit and save the receipt", minutes: 5 },
  ],
  compare: [
    { text: "Shortlist three options", minutes: 40 },
    { text: "Compare the costs", minutes: 25 },
    { text: "Pick one", minutes: 10 },
  ],
};
