export const LOGO_VIEW_BOX = "0 0 100 100";

/** A route marker: a flag planted on a timeline. `dev/write-icons.ts` draws the app icons from these too. */
export const LOGO_PATHS = [
  { d: "M22 73H78", strokeWidth: 4, opacity: 0.5 },
  { d: "M40 73V23", strokeWidth: 5.5, opacity: 1 },
  { d: "M40 23H73L65.5 35L73 47H40Z", strokeWidth: 5.5, opacity: 1 },
  { d: "M35 73a5 5 0 1 0 10 0a5 5 0 1 0-10 0", strokeWidth: 5, opacity: 1 },
  { d: "M62 73a2 2 0 1 0 4 0a2 2 0 1 0-4 0", strokeWidth: 5, opacity: 1 },
];
