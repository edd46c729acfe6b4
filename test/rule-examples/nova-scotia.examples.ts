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

export const jurisdiction = "NS";

export const examples = [
  ["ns.annual-statement", setIncorporation("2020-08-20"), expectStated("2027-08-01", "2027-08-31")],
  ["ns.annual-statement", setIncorporation("2022-04-05"), expectStated("2027-04-01", "2027-04-30")],
  ["ns.annual-statement", setIncorporation("2022-07-05"), "2027-07-31"],
  ["ns.initial-directors", incorporateOn("2027-01-05"), "2027-01-19"],
  ["ns.initial-directors", incorporateOn("2026-12-30"), "2027-01-13"],
  ["ns.director-change", changeDirector("2027-03-01"), "2027-03-15"],
  ["ns.director-change", changeDirector("2027-06-22"), "2027-07-06"],
  ["ns.office-change", changeOffice("2027-03-01"), "2027-03-29"],
  ["ns.office-change", changeOffice("2027-12-15"), "2028-01-12"],
  ["ns.annual-meeting", holdMeeting("2026-06-15"), "2027-09-15"],
  ["ns.annual-meeting", holdMeeting("2026-11-20"), "2027-12-31"],
  ["ns.first-annual-meeting", setIncorporation("2026-03-10"), "2027-09-10"],
  ["ns.first-annual-meeting", setIncorporation("2026-10-01"), "2027-12-31"],
  ["ns.isc-review", endYearOn("2027-12-31"), expectStated("2027-01-01", "2027-12-31")],
  ["ns.isc-review", endYearOn("2027-03-31"), expectStated("2026-04-01", "2027-03-31")],
  ["ns.isc-change", changeControl("2027-03-01"), "2027-03-16"],
  ["ns.isc-change", changeControl("2027-09-20"), "2027-10-05"],
  ["ns.extra-provincial-renewal", registerIn("NS", "2022-09-08"), expectStated("2027-03-01", "2027-03-31")],
  ["ns.extra-provincial-renewal", { jurisdiction: "NB", establishments: ["NS"] }, []],
];
