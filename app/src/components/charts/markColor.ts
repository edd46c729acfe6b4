import type { Status } from "@jalon/contract";
import { STATUS_TONES } from "../../constants/appearance";
import type { Theme } from "../../constants/theme";

/** Upcoming marks are fainter than upcoming text, so that open and urgent marks stand out. */
export function getMarkColor({ colors, tones }: Theme, status: Status): string {
  return status === "upcoming" ? colors.controlLine : tones[STATUS_TONES[status]].main;
}
