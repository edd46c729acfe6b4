import {
  changeControl,
  changeDirector,
  changeOffice,
  endYearOn,
  expectMeasured,
  holdMeeting,
  setIncorporation,
} from "./inputs.ts";

export const jurisdiction = "YT";

export const examples = [
  ["yt.annual-return", setIncorporation("2019-03-15"), expectMeasured("2027-03-31", "2027-04-30")],
  ["yt.annual-return", setIncorporation("2026-11-02"), expectMeasured("2027-11-30", "2027-12-31")],
  ["yt.first-annual-meeting", setIncorporation("2026-01-20"), "2027-07-20"],
  ["yt.first-annual-meeting", setIncorporation("2025-10-31"), "2027-04-30"],
  ["yt.annual-meeting", holdMeeting("2026-06-12"), "2027-09-12"],
  ["yt.annual-meeting", holdMeeting("2026-11-20"), "2028-02-20"],
  ["yt.director-change", changeDirector("2027-03-01"), "2027-03-16"],
  ["yt.director-change", changeDirector("2027-06-20"), "2027-07-05"],
  ["yt.office-change", changeOffice("2027-03-01"), "2027-03-16"],
  ["yt.office-change", changeOffice("2027-06-20"), "2027-07-05"],
  ["yt.isc-review", {}, expectMeasured("2027-01-01", "2027-12-31")],
  ["yt.isc-review", endYearOn("2027-06-30"), expectMeasured("2026-07-01", "2027-06-30")],
  ["yt.isc-update", changeControl("2027-03-01"), "2027-03-16"],
  ["yt.isc-update", changeControl("2027-06-20"), "2027-07-05"],
];
