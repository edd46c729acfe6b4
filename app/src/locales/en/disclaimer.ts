export const disclaimer = {
  title: "Disclaimer",
  readInFull: "Read the full disclaimer",
};
