import {
  changeDirector,
  changeOffice,
  expectMeasured,
  holdMeeting,
  registerIn,
  setIncorporation,
} from "./inputs.ts";

export const jurisdiction = "NU";

export const examples = [
  ["nu.annual-return", setIncorporation("2020-08-20"), expectMeasured("2027-08-20", "2027-09-30")],
  ["nu.annual-return", setIncorporation("2022-04-05"), expectMeasured("2027-04-05", "2027-05-31")],
  ["nu.first-annual-meeting", setIncorporation("2026-03-10"), "2027-09-10"],
  ["nu.first-annual-meeting", setIncorporation("2025-12-31"), "2027-06-30"],
  ["nu.annual-meeting", holdMeeting("2026-06-15"), "2027-09-15"],
  ["nu.annual-meeting", holdMeeting("2026-01-31"), "2027-04-30"],
  ["nu.director-change", changeDirector("2027-03-01"), "2027-03-16"],
  ["nu.director-change", changeDirector("2027-09-20"), "2027-10-05"],
  ["nu.office-change", changeOffice("2027-04-06"), "2027-04-21"],
  ["nu.office-change", changeOffice("2027-12-20"), "2028-01-04"],
  ["nu.extra-provincial-return", registerIn("NU", "2024-06-01"), "2027-04-30"],
  ["nu.extra-provincial-return", registerIn("NU", "2026-12-01"), "2028-04-30"],
];
