export const push = {
  label: "Push notifications",
  hint: "In addition to email, on the same mornings",
  phoneOnly: "Available in the phone app",
  denied: "Notifications are not allowed for Jalon on this device. Email reminders continue.",
  openSettings: "Open system settings",
  settingsInstructions: "In this device’s settings, allow notifications for Jalon, then try again.",
};
