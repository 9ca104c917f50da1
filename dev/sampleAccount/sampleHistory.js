import { Zone } from "../../src/domain/zones";
import { PLANS } from "./plans";

const { CRITICAL, STRATEGIC, DEMANDS, DRAINS } = Zone;

// The done tasks of each closed week, newest first, as [zone, title, tag name, plan name].
const CLOSED_WEEKS = [
  [
    [CRITICAL, "Fix the sign-up emails", "Launch", "fix"],
    [CRITICAL, "Run payroll", "Finance", "file"],
    [CRITICAL, "Send Maya her offer", "Hiring"],
    [CRITICAL, "Answer the app review notes", "Launch"],
    [STRATEGIC, "Draft the launch announcement", "Launch", "write"],
    [STRATEGIC, "Interview two beta customers", "Launch", "prepare"],
    [STRATEGIC, "Write the onboarding guide", "Hiring", "write"],
    [STRATEGIC, "Sketch the referral flow", "Launch"],
    [STRATEGIC, "Check Maya’s references", "Hiring"],
    [STRATEGIC, "Set this quarter’s budget", "Finance", "write"],
    [STRATEGIC, "Go for a long run"],
    [DEMANDS, "Return the router", "Home"],
    [DEMANDS, "Fill in the supplier form", null, "file"],
    [DRAINS, "Tidy the downloads folder"],
  ],
  [
    [CRITICAL, "Pay the rent", "Home"],
    [STRATEGIC, "Plan the spare room", "Home", "compare"],
    [STRATEGIC, "Finish the pricing book"],
    [STRATEGIC, "Call Grandma"],
    [DEMANDS, "Take the recycling", "Home"],
    [DRAINS, "Sort old photos"],
  ],
  [
    [CRITICAL, "Chase the overdue invoice", "Finance"],
    [CRITICAL, "Fix the leaking tap", "Home", "fix"],
    [CRITICAL, "Submit the grant report", "Finance", "write"],
    [CRITICAL, "Pick up the prescription"],
    [STRATEGIC, "Review the pension options", "Finance", "compare"],
    [STRATEGIC, "Write thank-you notes to the team"],
    [STRATEGIC, "Map the first-run tour", "Launch", "write"],
    [DEMANDS, "Order the groceries", "Home"],
    [DEMANDS, "Approve the expenses", "Finance", "file"],
  ],
  [
    [CRITICAL, "Ship the beta", "Launch"],
    [CRITICAL, "Fix the crash on start", "Launch", "fix"],
    [CRITICAL, "Update the privacy policy", "Launch", "write"],
    [CRITICAL, "Meet the board", "Finance", "prepare"],
    [CRITICAL, "Renew the car insurance", null, "compare"],
    [CRITICAL, "Restore the staging database", "Launch"],
    [STRATEGIC, "Write the help articles", "Launch", "write"],
    [STRATEGIC, "Choose a support tool", "Launch", "compare"],
    [STRATEGIC, "Invite twenty beta testers", "Launch"],
    [STRATEGIC, "Have lunch with Priya"],
    [STRATEGIC, "Book an eye test"],
    [DEMANDS, "Send Leo the logo files", "Launch"],
    [DEMANDS, "Book the team dinner", null, "compare"],
    [DEMANDS, "Post the parcel"],
    [DRAINS, "Try another notes app"],
  ],
  [
    [CRITICAL, "Interview the final candidates", "Hiring", "prepare"],
    [CRITICAL, "Sign the office lease", null, "file"],
    [CRITICAL, "Agree the salary range", "Hiring"],
    [CRITICAL, "See the dentist"],
    [STRATEGIC, "Design the take-home exercise", "Hiring", "write"],
    [STRATEGIC, "Hold a one-to-one with Sam", null, "prepare"],
    [STRATEGIC, "Write down the team’s values", "Hiring"],
    [STRATEGIC, "Swim twice"],
    [DEMANDS, "Reply to the recruiters", "Hiring"],
    [DEMANDS, "Move Thursday’s stand-up"],
    [DEMANDS, "Renew the parking permit", null, "file"],
    [DRAINS, "Browse standing desks", null, "compare"],
  ],
  [
    [CRITICAL, "File the VAT return", "Finance", "file"],
    [CRITICAL, "Fix the broken payment link", "Launch", "fix"],
    [STRATEGIC, "Get the boiler serviced", "Home"],
    [STRATEGIC, "Write the landing page", "Launch", "write"],
    [STRATEGIC, "Update the cash forecast", "Finance"],
    [STRATEGIC, "Meet the design agency", "Launch", "prepare"],
    [STRATEGIC, "Shortlist the applicants", "Hiring"],
    [DEMANDS, "Proofread Ana’s slides"],
    [DEMANDS, "Collect the dry cleaning"],
    [DRAINS, "Clear out the newsletters"],
  ],
  [
    [CRITICAL, "Pitch to Northfield", "Finance", "prepare"],
    [CRITICAL, "Send the signed contract", "Finance"],
    [CRITICAL, "Renew the passport", null, "file"],
    [CRITICAL, "Pay the credit card", "Finance"],
    [CRITICAL, "Replace the expired certificate", "Launch"],
    [STRATEGIC, "Write the job post", "Hiring", "write"],
    [STRATEGIC, "Pick the launch date", "Launch"],
    [DEMANDS, "Answer the security questionnaire", null, "file"],
    [DEMANDS, "Send the meter reading", "Home"],
    [DEMANDS, "Introduce Leo to Priya"],
    [DEMANDS, "Buy printer ink"],
  ],
  [
    [CRITICAL, "Finish the pitch deck", "Finance", "write"],
    [CRITICAL, "Fix the slow dashboard", "Launch", "fix"],
    [CRITICAL, "Call the bank about the fee", "Finance"],
    [CRITICAL, "Pay the electricity bill", "Home"],
    [CRITICAL, "Refund the double charge", "Finance"],
    [STRATEGIC, "Draft the roadmap", "Launch", "write"],
    [DEMANDS, "Book the train tickets"],
    [DEMANDS, "Claim the travel costs", "Finance", "file"],
    [DEMANDS, "Reply to the landlord", "Home"],
    [DRAINS, "Rearrange the bookshelf", "Home"],
  ],
];

const DETAILS_BY_TITLE = {
  "Fix the sign-up emails": {
    note: "They went to spam because the sender record was missing.",
  },
  "Draft the launch announcement": {
    note: "Lead with the customer story. Ana has the quotes.",
    rolloverCount: 2,
  },
  "Return the router": { rolloverCount: 1 },
  "Book the team dinner": { delegatedTo: "Leo" },
  "Ship the beta": { isWin: true },
  "Write the landing page": { rolloverCount: 1 },
};

export const CLOSED_WEEK_COUNT = CLOSED_WEEKS.length;

export const ARCHIVED_TASKS = CLOSED_WEEKS.flatMap((rows, weekIndex) =>
  rows.map(([zone, title, tagName, planName], rowIndex) => ({
    title,
    zone,
    tagNames: tagName ? [tagName] : [],
    steps: PLANS[planName],
    weekOffset: weekIndex + 1,
    dueDayIndex: zone === CRITICAL ? rowIndex : undefined,
    ...DETAILS_BY_TITLE[title],
  })),
);
