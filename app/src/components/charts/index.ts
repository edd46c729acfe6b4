export { createScale, GUTTER_WIDTH, type HorizonScale } from "./horizonGeometry";
export { HorizonLegend } from "./HorizonLegend";
export { MonthStrip } from "./MonthStrip";
export { PeriodTrack } from "./PeriodTrack";
export { TodayLine } from "./TodayLine";
