import { describeProblem, type ErrorResponse, type FieldProblems } from "@jalon/contract";
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { getRequestLanguage } from "./language.ts";

export class HttpError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
    readonly problems?: FieldProblems,
  ) {
    super(message);
  }
}

export class InvalidInputError extends HttpError {
  constructor(problems: FieldProblems) {
    super(400, "invalid_input", `Invalid value for ${Object.keys(problems).join(", ")}`, problems);
  }
}

/** Also answers for another user's id, so that a response never reveals that the id exists. */
export class NotFoundError extends HttpError {
  constructor(resourceName: string) {
    super(404, "not_found", `${resourceName} not found`);
  }
}

export class ThrottledError extends HttpError {
  constructor(readonly retryAfterSeconds: number) {
    super(429, "throttled", "Too many attempts");
  }
}

/** Replaces Fastify's default 404 handler, which logs the URL and so any feed token in it. */
export function rejectUnknownRoute(): never {
  throw new NotFoundError("Route");
}

/** Fastify rejects a URL before it has matched a route, and a body afterwards. */
function describeFrameworkError({ message }: FastifyError, request: FastifyRequest): ErrorResponse {
  const field = request.is404 || request.method === "GET" ? "url" : "body";
  return { code: "invalid_request", message, fields: { [field]: message } };
}

function describeError(error: FastifyError | HttpError, request: FastifyRequest): ErrorResponse {
  if (!(error instanceof HttpError)) return describeFrameworkError(error, request);
  const language = getRequestLanguage(request);
  const fields =
    error.problems &&
    Object.fromEntries(
      Object.entries(error.problems).map(([field, problem]) => [field, describeProblem(problem, language)]),
    );
  return { code: error.code, message: error.message, fields };
}

export function handleError(
  error: FastifyError | HttpError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const { statusCode = 500 } = error;
  if (error instanceof ThrottledError) reply.header("retry-after", error.retryAfterSeconds);
  if (error instanceof HttpError || statusCode < 500)
    return reply.code(statusCode).send(describeError(error, request));
  // A database error's other properties can quote row values, so only the stack is logged.
  request.log.error({ stack: error.stack }, "Request failed");
  return reply
    .code(500)
    .send({ code: "internal_error", message: "Internal server error" } satisfies ErrorResponse);
}
