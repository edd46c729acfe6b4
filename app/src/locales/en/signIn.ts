export const signIn = {
  title: "Sign in",
  tagline: "What to file, where and by when",
  email: "Email",
  password: "Password",
  submit: "Sign in",
  incorrect: "Email or password incorrect",
  forgotPassword: "Forgot your password?",
  createAccount: "Create an account",
  code: {
    heading: "Enter your code",
    label: "6-digit code",
    instructions: {
      email: "We emailed a code to {{email}}.",
      sms: "We sent a code to your phone by text message.",
      authenticator: "Open your authenticator app and enter the code it shows for Jalon.",
    },
    incomplete: "Enter all 6 digits.",
    incorrect: "Code incorrect or expired",
    verify: "Verify",
    resend: "Send a new code",
    resent: "A new code is on its way.",
  },
};
