export const settings = {
  title: "Settings",
  version: "Jalon {{version}}",
  reminders: {
    title: "Reminders",
    email: "Email reminders",
    alwaysOn: "Always on",
    failedTitle: "The email of {{date}} could not be delivered",
    failedMessage:
      "It was refused for {{email}}. Check that this mailbox accepts mail, and see Upcoming for what is due.",
    leadDays: "Lead days",
    leadDaysHint: "How long before each deadline you are reminded",
    leadDay_zero: "On the day",
    leadDay_one: "{{count}} day",
    leadDay_other: "{{count}} days",
    keepOne: "Keep at least one lead day. Choose another before removing this one.",
  },
  feed: {
    title: "Calendar feed",
    subscribe: "Subscribe to all corporations",
    subscribeHint: "Every deadline in Apple Calendar, Google Calendar or Outlook",
    replaced: "The feed has a new address. Subscribe again to use it.",
  },
  display: {
    title: "Language and appearance",
    language: "Interface language",
    languageHint: "Also used for emails and calendar feeds",
    deviceLanguage: "Device",
    citationLanguage: "Citation language",
    citationLanguageHint: "The language that sources open in",
    theme: "Theme",
    themes: { system: "System", light: "Light", dark: "Dark" },
  },
  account: { title: "Account", hint: "The same account works in the app and on the website" },
  signOut: {
    label: "Sign out",
    offlineTitle: "Sign out while offline?",
    offlineMessage:
      "Your calendars will be removed from this device, and you will need a connection to sign in again.",
  },
};
