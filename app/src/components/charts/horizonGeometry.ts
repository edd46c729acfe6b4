import { countDaysBetween, getHorizonEnd, type IsoDate, type Obligation, shiftDate } from "@jalon/contract";

/** The strip left of the today line, which holds overdue marks. Its width is also the x of today. */
export const GUTTER_WIDTH = 22;

const END_PADDING = 12;

/** Maps the days from `today` to `endDate` onto a track of `width` points. */
export interface HorizonScale {
  today: IsoDate;
  endDate: IsoDate;
  width: number;
}

/** A calendar month as `YYYY-MM`. */
export type IsoMonth = string;

export interface MonthColumn {
  month: IsoMonth;
  x: number;
  width: number;
}

export interface PeriodBarGeometry {
  startX: number;
  endX: number;
  /** The period began before today. */
  isClipped: boolean;
}

export function createScale(today: IsoDate, width: number): HorizonScale {
  return { today, endDate: getHorizonEnd(today), width };
}

export function getIsoMonth(date: IsoDate): IsoMonth {
  return date.slice(0, "YYYY-MM".length);
}

/** Returns the x of `date`: the centre of the gutter before today, and the end of the track after `endDate`. */
export function getDateX({ today, endDate, width }: HorizonScale, date: IsoDate): number {
  if (date < today) return GUTTER_WIDTH / 2;
  const fraction = Math.min(1, countDaysBetween(today, date) / countDaysBetween(today, endDate));
  return GUTTER_WIDTH + fraction * (width - GUTTER_WIDTH - END_PADDING);
}

function getNextMonthStart(date: IsoDate): IsoDate {
  const dayInNextMonth = shiftDate(`${getIsoMonth(date)}-01`, 31);
  return `${getIsoMonth(dayInNextMonth)}-01`;
}

/** Returns the thirteen months that the horizon touches; the first and the last are partial. */
export function getMonthColumns(scale: HorizonScale): MonthColumn[] {
  const columns: MonthColumn[] = [];
  for (let start = scale.today; start <= scale.endDate; start = getNextMonthStart(start)) {
    const x = getDateX(scale, start);
    columns.push({ month: getIsoMonth(start), x, width: getDateX(scale, getNextMonthStart(start)) - x });
  }
  return columns;
}

/** Returns the bar from the opening day, or else the anchor, to the due date; null once the due date is past. */
export function getPeriodBar(
  scale: HorizonScale,
  { openDate, anchorDate, dueDate }: Pick<Obligation, "openDate" | "anchorDate" | "dueDate">,
): PeriodBarGeometry | null {
  if (dueDate < scale.today) return null;
  const startDate = openDate ?? anchorDate;
  const isClipped = startDate < scale.today;
  const endX = getDateX(scale, dueDate);
  // A deadline that is counted backwards precedes its anchor.
  const startX = isClipped ? GUTTER_WIDTH : Math.min(getDateX(scale, startDate), endX);
  return { startX, endX, isClipped };
}
