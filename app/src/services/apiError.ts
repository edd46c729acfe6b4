import type { ErrorResponse } from "@jalon/contract";
import type { AxiosError } from "axios";

/** Statuses that a reverse proxy returns when the API behind it is unreachable. */
const GATEWAY_STATUSES = [502, 503, 504];

/** The rejection of every API call. */
export class ApiError extends Error {
  /** The HTTP status; null when the API was unreachable or the request timed out. */
  readonly status: number | null;
  /** The API's error body, with `message` and `fields` in the interface language. */
  readonly response: ErrorResponse | null;

  constructor(status: number | null, response: ErrorResponse | null) {
    super(status === null ? "The API is unreachable" : `The API responded with status ${status}`);
    this.name = "ApiError";
    this.status = status;
    this.response = response;
  }

  get isOffline(): boolean {
    return this.status === null;
  }
}

function isErrorResponse(body: unknown): body is ErrorResponse {
  return typeof body === "object" && body !== null && "code" in body && "message" in body;
}

export function convertAxiosError({ response }: AxiosError): ApiError {
  if (response === undefined) return new ApiError(null, null);
  if (isErrorResponse(response.data)) return new ApiError(response.status, response.data);
  return new ApiError(GATEWAY_STATUSES.includes(response.status) ? null : response.status, null);
}

export function hasStatus(error: unknown, status: number): boolean {
  return error instanceof ApiError && error.status === status;
}

export function isOfflineError(error: unknown): boolean {
  return error instanceof ApiError && error.isOffline;
}

/** Returns the translated message of each rejected field; empty for any other `error`. */
export function getFieldErrors(error: unknown): Record<string, string> {
  return error instanceof ApiError ? (error.response?.fields ?? {}) : {};
}
