import { type IsoDate, splitDate } from "@jalon/contract";

/**
 * Returns `date` at `hour` in the device's time zone, in which the native pickers work. The default, noon,
 * stays on the same day across daylight-saving transitions and historical offset changes.
 */
export function toPickerDate(date: IsoDate, hour = 12): Date {
  const { year, month, day } = splitDate(date);
  return new Date(year, month - 1, day, hour);
}

/** Returns the calendar day of `pickerDate` in the device's time zone. */
export function fromPickerDate(pickerDate: Date): IsoDate {
  const month = String(pickerDate.getMonth() + 1).padStart(2, "0");
  const day = String(pickerDate.getDate()).padStart(2, "0");
  return `${pickerDate.getFullYear()}-${month}-${day}`;
}
