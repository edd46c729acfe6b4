import {
  type LoginResponse,
  loginSchema,
  normalizeEmail,
  settingsSchema,
  type UserResponse,
} from "@jalon/contract";
import { verify } from "@node-rs/argon2";
import type { Dependencies } from "../dependencies.ts";
import { HttpError } from "../http/errors.ts";
import type { Router } from "../http/validation.ts";
import { getBearerToken } from "./authentication.ts";
import { createSession, deleteSession } from "./sessions.ts";
import { updateUserSettings } from "./user-settings.ts";
import { toUser } from "./users.ts";

export function registerSignInRoutes(router: Router, { db, clock }: Dependencies): void {
  router.post("/auth/login", { schema: { body: loginSchema } }, async ({ body }): Promise<LoginResponse> => {
    const row = await db
      .selectFrom("users")
      .selectAll()
      .where("email", "=", normalizeEmail(body.email))
      .executeTakeFirst();
    if (!row || !(await verify(row.passwordHash, body.password))) {
      throw new HttpError(401, "invalid_credentials", "Email or password incorrect");
    }
    return { token: await createSession(db, row.id, clock.now()), user: toUser(row) };
  });
}

export function registerAccountRoutes(router: Router, dependencies: Dependencies): void {
  router.post("/auth/logout", async (request) => {
    await deleteSession(dependencies.db, getBearerToken(request));
    return {};
  });

  router.get("/me", async ({ user }): Promise<UserResponse> => ({ user }));

  router.patch("/me", { schema: { body: settingsSchema } }, async ({ user, body }): Promise<UserResponse> => {
    return { user: await updateUserSettings(dependencies, user, body) };
  });
}
