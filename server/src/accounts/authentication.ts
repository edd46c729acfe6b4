import type { User } from "@jalon/contract";
import type { FastifyRequest } from "fastify";
import type { Database } from "../db/database.ts";
import type { Dependencies } from "../dependencies.ts";
import { HttpError, InvalidInputError } from "../http/errors.ts";
import type { Router } from "../http/validation.ts";
import { verifyPassword } from "./passwords.ts";
import { findSessionUser } from "./sessions.ts";
import { createThrottle } from "./throttle.ts";
import { findUserRow, type UserRow } from "./users.ts";

declare module "fastify" {
  interface FastifyRequest {
    /** The signed-in user; set on the routes behind `requireSession`. */
    user: User;
  }
}

class UnauthorizedError extends HttpError {
  constructor() {
    super(401, "unauthorized", "The bearer token is missing, expired or revoked");
  }
}

export function getBearerToken(request: FastifyRequest): string {
  return /^Bearer (\S+)$/i.exec(request.headers.authorization ?? "")?.[1] ?? "";
}

export function requireSession(router: Router, { db, clock }: Dependencies): void {
  router.decorateRequest("user");
  router.addHook("onRequest", async (request) => {
    const user = await findSessionUser(db, getBearerToken(request), clock.now());
    if (!user) throw new UnauthorizedError();
    request.user = user;
  });
}

/** Returns the signed-in user with the credential columns that `request.user` omits. */
export async function readSignedInRow(db: Database, request: FastifyRequest): Promise<UserRow> {
  const row = await findUserRow(db, request.user.email);
  if (!row) throw new UnauthorizedError();
  return row;
}

/** Rejects a wrong `password` with 400, because a 401 would sign the app out. */
export async function confirmPassword(
  dependencies: Dependencies,
  request: FastifyRequest,
  password: string,
): Promise<void> {
  const { email, passwordHash } = await readSignedInRow(dependencies.db, request);
  const throttle = createThrottle(dependencies, request, "password_confirmation", email);
  if (!(await throttle.runAttempt(() => verifyPassword(passwordHash, password)))) {
    throw new InvalidInputError({ password: "password_incorrect" });
  }
}
