import { getTorontoDate, type IsoDate } from "@jalon/contract";

export interface Clock {
  now: () => Date;
}

export const SYSTEM_CLOCK: Clock = { now: () => new Date() };

export function getToday(clock: Clock): IsoDate {
  return getTorontoDate(clock.now());
}

export function addMinutes(instant: Date, minutes: number): Date {
  return new Date(instant.getTime() + minutes * 60_000);
}
