export const offline = {
  title: "You’re offline",
  lastUpdated: "Offline, last updated {{time}}",
  syncFailed: "Couldn’t refresh, last updated {{time}}",
  notCached: "This isn’t saved on this device. It will load when the connection returns.",
};
