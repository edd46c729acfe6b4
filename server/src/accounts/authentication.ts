import type { User } from "@jalon/contract";
import type { FastifyRequest } from "fastify";
import type { Dependencies } from "../dependencies.ts";
import { HttpError } from "../http/errors.ts";
import type { Router } from "../http/validation.ts";
import { findSessionUser } from "./sessions.ts";

declare module "fastify" {
  interface FastifyRequest {
    /** The signed-in user; set on the routes behind `requireSession`. */
    user: User;
  }
}

export function getBearerToken(request: FastifyRequest): string {
  return /^Bearer (\S+)$/i.exec(request.headers.authorization ?? "")?.[1] ?? "";
}

export function requireSession(router: Router, { db, clock }: Dependencies): void {
  router.decorateRequest("user");
  router.addHook("onRequest", async (request) => {
    const user = await findSessionUser(db, getBearerToken(request), clock.now());
    if (!user) throw new HttpError(401, "unauthorized", "The bearer token is missing, expired or revoked");
    request.user = user;
  });
}
