/** The body of every 4xx and 5xx response. */
export interface ErrorResponse {
  /** Stable and machine-readable: "invalid_input", "unauthorized", "not_found", "throttled" and others. */
  code: string;
  message: string;
  /** Maps a field's path to its problem, in the request's `Accept-Language`. */
  fields?: Record<string, string>;
}
