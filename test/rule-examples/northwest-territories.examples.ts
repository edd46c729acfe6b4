import {
  changeDirector,
  changeOffice,
  expectMeasured,
  holdMeeting,
  registerIn,
  setIncorporation,
} from "./inputs.ts";

export const jurisdiction = "NT";

export const examples = [
  ["nt.annual-return", setIncorporation("2020-08-20"), expectMeasured("2027-08-20", "2027-09-30")],
  ["nt.annual-return", setIncorporation("2022-04-05"), expectMeasured("2027-04-05", "2027-05-31")],
  ["nt.first-annual-meeting", setIncorporation("2026-03-10"), "2027-09-10"],
  ["nt.first-annual-meeting", setIncorporation("2025-12-31"), "2027-06-30"],
  ["nt.annual-meeting", holdMeeting("2026-06-15"), "2027-09-15"],
  ["nt.annual-meeting", holdMeeting("2026-01-31"), "2027-04-30"],
  ["nt.director-change", changeDirector("2027-03-01"), "2027-03-16"],
  ["nt.director-change", changeDirector("2027-09-20"), "2027-10-05"],
  ["nt.office-change", changeOffice("2027-04-06"), "2027-04-21"],
  ["nt.office-change", changeOffice("2027-12-20"), "2028-01-04"],
  ["nt.extra-provincial-return", registerIn("NT", "2024-06-01"), "2027-04-30"],
  ["nt.extra-provincial-return", registerIn("NT", "2026-12-01"), "2028-04-30"],
];
