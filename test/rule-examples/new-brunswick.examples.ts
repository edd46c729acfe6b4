import {
  changeControl,
  changeDirector,
  changeOffice,
  endYearOn,
  expectStated,
  holdMeeting,
  registerIn,
  setIncorporation,
} from "./inputs.ts";

export const jurisdiction = "NB";

export const examples = [
  ["nb.annual-return", setIncorporation("2019-03-15"), { dueDate: "2027-04-30", earlierDate: "2027-04-14" }],
  ["nb.annual-return", setIncorporation("2019-07-02"), { dueDate: "2027-08-31", earlierDate: "2027-08-01" }],
  ["nb.annual-return", setIncorporation("2019-01-31"), { dueDate: "2027-02-28", earlierDate: null }],
  ["nb.first-annual-meeting", setIncorporation("2026-03-15"), "2027-09-15"],
  ["nb.first-annual-meeting", setIncorporation("2025-12-31"), "2027-06-30"],
  ["nb.annual-meeting", holdMeeting("2026-06-10"), "2027-09-10"],
  ["nb.annual-meeting", holdMeeting("2026-03-31"), "2027-06-30"],
  ["nb.director-change", changeDirector("2027-03-01"), "2027-03-16"],
  ["nb.director-change", changeDirector("2027-05-20"), "2027-06-04"],
  ["nb.office-change", changeOffice("2027-04-01"), "2027-04-16"],
  ["nb.office-change", changeOffice("2027-10-20"), "2027-11-04"],
  ["nb.isc-update", changeControl("2027-04-01"), "2027-04-16"],
  ["nb.isc-update", changeControl("2027-08-25"), "2027-09-09"],
  ["nb.financial-statements", endYearOn("2026-12-31"), "2027-06-30"],
  ["nb.financial-statements", endYearOn("2027-03-31"), "2027-09-30"],
  ["nb.isc-review", endYearOn("2027-12-31"), expectStated("2027-01-01", "2027-12-31")],
  ["nb.isc-review", endYearOn("2027-06-30"), expectStated("2026-07-01", "2027-06-30")],
  ["nb.extra-provincial-annual-return", registerIn("NB", "2022-05-10"), "2027-06-30"],
  ["nb.extra-provincial-annual-return", registerIn("NB", "2022-10-31"), "2027-11-30"],
];
