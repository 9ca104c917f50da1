// docs/privacy.md lists the requests behind these statements. Change both together.

export const PRIVACY_SECTIONS = [
  {
    title: "What stays here",
    tone: "success",
    items: [
      {
        icon: "smartphone",
        title: "Everything you make",
        message:
          "Your board, notes, Log and settings are stored on this phone, and reminders come from it too. You never need an account. Your phone’s own cloud backup may include them.",
      },
      {
        icon: "eye-off",
        title: "No ads, no tracking",
        message:
          "There are no analytics and no tracking identifiers. The app talks to Quadrille’s server and nothing else.",
      },
    ],
  },
  {
    title: "What’s sent for AI",
    tone: "highlight",
    items: [
      {
        icon: "edit-3",
        title: "When you sort text",
        message:
          "That text, its date and your tag names. Turn on “Always sort on this phone” and it’s sorted here instead.",
      },
      {
        icon: "camera",
        title: "When you scan a page",
        message:
          "The photos, the date and your tag names. Our server deletes a photo as soon as it’s read, or after about 10 minutes if it isn’t.",
      },
      {
        icon: "list",
        title: "When you ask for a plan",
        message:
          "That task’s title, deadline and steps, and what you say has changed. Never its parked note.",
      },
    ],
    footnote:
      "These go to our server and on to its AI provider, which may not train on them. We don’t keep the text or link any of it to an account.",
  },
  {
    title: "What else is sent",
    items: [
      {
        icon: "refresh-cw",
        title: "Only if you sign in",
        message:
          "Your email address and, while sync is on, your tasks, steps, tags, weeks and when you used a scan or AI plan. No other user can see them, but they aren’t end-to-end encrypted.",
      },
      {
        icon: "mic",
        title: "When you dictate",
        message:
          "Your phone’s own speech recognition does the listening, on the phone where it can. Where it can’t, the audio goes to your phone’s speech service, such as Apple’s or Google’s. We never get it.",
      },
      {
        icon: "star",
        title: "When you open the app",
        message:
          "It asks our server whether Premium has launched. Like any request, that shows your IP address. It includes none of your data.",
      },
    ],
  },
  {
    title: "You’re in charge",
    tone: "danger",
    items: [
      {
        icon: "trash-2",
        title: "Delete it whenever you like",
        message:
          "In Settings, “Delete cloud data” erases your account from our server. “Delete all data” clears this phone as well. Backup files stay wherever you saved them.",
      },
    ],
  },
];
