import {
  changeControl,
  changeDirector,
  changeOffice,
  endYearOn,
  expectStated,
  holdMeeting,
  incorporateOn,
  registerIn,
  setIncorporation,
} from "./inputs.ts";

export const jurisdiction = "QC";

export const examples = [
  ["qc.annual-update", endYearOn("2026-12-31"), expectStated("2027-01-01", "2027-06-30")],
  ["qc.annual-update", endYearOn("2027-03-31"), expectStated("2027-04-01", "2027-09-30")],
  ["qc.annual-update", endYearOn("2027-03-31", { incorporationDate: "2027-01-15" }), "2028-09-30"],
  ["qc.annual-update", { jurisdiction: "ON", neq: "1171234567" }, "2027-06-30"],
  ["qc.annual-fee", endYearOn("2026-12-31"), "2027-02-28"],
  ["qc.annual-fee", endYearOn("2027-03-31"), "2027-05-31"],
  ["qc.annual-fee", setIncorporation("2025-06-01"), "2028-02-29"],
  ["qc.initial-declaration", incorporateOn("2027-01-15"), "2027-03-16"],
  ["qc.initial-declaration", incorporateOn("2027-06-01"), "2027-07-31"],
  ["qc.director-change", changeDirector("2027-03-01"), "2027-03-31"],
  ["qc.director-change", changeDirector("2027-07-20"), "2027-08-19"],
  ["qc.office-change", changeOffice("2027-03-01"), "2027-03-31"],
  ["qc.office-change", changeOffice("2027-07-20"), "2027-08-19"],
  ["qc.beneficiary-change", changeControl("2027-03-01"), "2027-03-31"],
  ["qc.beneficiary-change", changeControl("2027-07-20"), "2027-08-19"],
  ["qc.first-annual-meeting", setIncorporation("2026-03-15"), "2027-09-15"],
  ["qc.annual-meeting", holdMeeting("2026-06-10"), "2027-09-10"],
  ["qc.annual-meeting-statements", holdMeeting("2026-06-10"), "2027-06-30"],
  ["qc.annual-meeting-statements", holdMeeting("2026-09-01", { fiscalYearEndMonth: 3 }), "2027-09-30"],
  [
    "qc.annual-update-no-co17",
    { jurisdiction: "ON", neq: "1171234567", establishments: [] },
    expectStated("2027-05-15", "2027-11-15"),
  ],
  [
    "qc.annual-update-no-co17",
    registerIn("QC", "2022-09-08", { today: "2029-01-01" }),
    expectStated("2029-05-15", "2029-11-15"),
  ],
];
