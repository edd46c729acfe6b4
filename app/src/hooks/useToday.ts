import { getTorontoDate, type IsoDate } from "@jalon/contract";
import { createContext, use, useEffect, useState } from "react";
import { useForegroundEffect } from "./useForegroundEffect";

const HOUR_MS = 3_600_000;

export const TodayContext = createContext<IsoDate | null>(null);

/** Tracks the date in Toronto for `TodayContext`. */
export function useTorontoClock(): IsoDate {
  const [now, setNow] = useState(() => new Date());
  useForegroundEffect(() => setNow(new Date()));
  useEffect(() => {
    // Midnight in Toronto falls on a whole UTC hour, with or without daylight saving.
    const timer = setTimeout(() => setNow(new Date()), HOUR_MS - (now.getTime() % HOUR_MS));
    return () => clearTimeout(timer);
  }, [now]);
  return getTorontoDate(now);
}

/** Returns today's date in Toronto, updated at midnight and when the app returns to the foreground. */
export function useToday(): IsoDate {
  const today = use(TodayContext);
  if (today === null) throw new Error("useToday requires a TodayContext provider");
  return today;
}
