import {
  changeControl,
  changeDirector,
  changeOffice,
  endYearOn,
  expectMeasured,
  holdMeeting,
  setIncorporation,
} from "./inputs.ts";

export const jurisdiction = "SK";

export const examples = [
  ["sk.annual-return", setIncorporation("2019-03-15"), expectMeasured("2027-03-31", "2027-04-30")],
  ["sk.annual-return", setIncorporation("2026-11-02"), expectMeasured("2027-11-30", "2027-12-31")],
  ["sk.first-annual-meeting", setIncorporation("2026-01-20"), "2027-07-20"],
  ["sk.first-annual-meeting", setIncorporation("2025-10-31"), "2027-04-30"],
  ["sk.annual-meeting", holdMeeting("2026-06-12"), "2027-09-12"],
  ["sk.annual-meeting", holdMeeting("2026-11-20"), "2028-02-20"],
  ["sk.director-change", changeDirector("2027-03-01"), "2027-03-16"],
  ["sk.director-change", changeDirector("2027-06-20"), "2027-07-05"],
  ["sk.office-change", changeOffice("2027-03-01"), "2027-03-16"],
  ["sk.office-change", changeOffice("2027-06-20"), "2027-07-05"],
  ["sk.isc-review", {}, expectMeasured("2027-01-01", "2027-12-31")],
  ["sk.isc-review", endYearOn("2027-06-30"), expectMeasured("2026-07-01", "2027-06-30")],
  ["sk.isc-update", changeControl("2027-03-01"), "2027-03-16"],
  ["sk.isc-update", changeControl("2027-06-20"), "2027-07-05"],
];
