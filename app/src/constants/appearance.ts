import type { Category, EventType, Status } from "@jalon/contract";
import type { IconName } from "../components/common/Icon";
import type { Tone } from "./theme";

export const STATUS_TONES: Record<Status, Tone> = {
  upcoming: "neutral",
  open: "brand",
  due_soon: "warning",
  overdue: "danger",
  done: "success",
  unconfirmed: "neutral",
};

export const CATEGORY_ICONS: Record<Category, IconName> = {
  corporate: "business-outline",
  income_tax: "calculator-outline",
  sales_tax: "receipt-outline",
  payroll: "people-outline",
};

export const EVENT_ICONS: Record<EventType, IconName> = {
  annual_meeting: "people-outline",
  director_change: "person-add-outline",
  office_change: "location-outline",
  isc_register_change: "key-outline",
  fye_change: "calendar-number-outline",
};

export function isUrgentStatus(status: Status | null): boolean {
  return status === "overdue" || status === "due_soon";
}
