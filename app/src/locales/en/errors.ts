export const errors = {
  offline: "Jalon can’t be reached. Check your connection and try again.",
  sessionExpired: "Your session has ended. Sign in again.",
  notFound: "This no longer exists. It may have been deleted.",
  throttled: "Too many attempts. Wait a few minutes and try again.",
  mailUnavailable: "The message could not be sent. Check the address, or try again in a few minutes.",
  unexpected: "Something went wrong. Try again in a moment.",
};
