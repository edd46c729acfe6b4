export const account = {
  security: "Security",
  backToSignIn: "Back to sign in",
  signUp: {
    submit: "Create account",
    instructions:
      "We emailed a code to {{email}}. If that address already has an account, the email says so instead.",
    created: "Account created. The same email and password work in the phone app.",
  },
  forgot: {
    title: "Reset your password",
    instructions: "Enter your account’s email and we’ll send you a link to choose a new password.",
    submit: "Send the link",
    resend: "Send again",
    sentTitle: "Check your email",
    sent: "We emailed {{email}}. If it has an account, the message holds a link that works for one hour.",
  },
  reset: {
    title: "Choose a new password",
    submit: "Save the password",
    requestNewLink: "Get a new link",
    done: "You were signed out everywhere. Sign in with your new password, here or in the phone app.",
  },
  password: {
    title: "Change password",
    hint: "Signs you out on your other devices",
    current: "Current password",
    new: "New password",
    rule: "At least 10 characters. A few words make a good one.",
    consequence: "You stay signed in here, and are signed out on every other device.",
    changed: "Password changed",
  },
  download: {
    label: "Download my data",
    hint: "Everything Jalon holds about you, as a JSON file",
    websiteHint: "Opens the website",
    pending: "Preparing the file…",
  },
  delete: {
    label: "Delete my account",
    hint: "With every corporation in it",
    title: "Delete your account?",
    message:
      "Your corporations, deadlines, events and calendar feeds will be deleted, and reminders will stop. This cannot be undone.",
    deleted: "Your account was deleted.",
  },
};
