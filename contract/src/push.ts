import { type InferType, object, string } from "yup";
import type { IsoInstant } from "./date.ts";
import { createTextSchema, idSchema } from "./field-schemas.ts";

/** The body of `POST /devices`. A session has at most one device, which is removed when the session ends. */
export const deviceSchema = object({
  pushToken: createTextSchema(4096).required(),
  platform: string()
    .oneOf(["ios", "android"] as const)
    .required(),
  /** Identifies one installation of the app. */
  endpointId: idSchema.required(),
}).required();

export type DeviceInput = InferType<typeof deviceSchema>;

export interface PushNotification {
  sendAt: IsoInstant;
  title: string;
  body: string;
  /** Null for a summary of several obligations. */
  obligationId: string | null;
}

/** The response of `GET /push-queue`: what the phone schedules, soonest first. */
export interface PushQueueResponse {
  notifications: PushNotification[];
}
