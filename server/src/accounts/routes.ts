import { Readable } from "node:stream";
import {
  passwordChangeSchema,
  passwordConfirmationSchema,
  type SessionResponse,
  settingsSchema,
  type UserResponse,
} from "@jalon/contract";
import type { Dependencies } from "../dependencies.ts";
import type { Router } from "../http/validation.ts";
import { removeDevice } from "../reminders/devices.ts";
import { generateAccountJson } from "./account-data.ts";
import { confirmPassword, getBearerToken } from "./authentication.ts";
import { deleteAccount } from "./delete-account.ts";
import { registerMfaRoutes } from "./mfa-routes.ts";
import { hashPassword, replacePassword } from "./passwords.ts";
import { registerResetRoutes } from "./reset-routes.ts";
import { createSession, deleteSession } from "./sessions.ts";
import { registerSignInRoutes } from "./sign-in-routes.ts";
import { registerSignUpRoutes } from "./sign-up-routes.ts";
import { createThrottle } from "./throttle.ts";
import { updateUserSettings } from "./user-settings.ts";

export function registerSignedOutRoutes(router: Router, dependencies: Dependencies): void {
  registerSignUpRoutes(router, dependencies);
  registerSignInRoutes(router, dependencies);
  registerResetRoutes(router, dependencies);
}

export function registerAccountRoutes(router: Router, dependencies: Dependencies): void {
  const { db, clock } = dependencies;
  registerMfaRoutes(router, dependencies);

  router.post("/auth/logout", async (request) => {
    await removeDevice(dependencies, request.user.id, getBearerToken(request));
    await deleteSession(db, getBearerToken(request));
    return {};
  });

  router.get("/me", async ({ user }): Promise<UserResponse> => ({ user }));

  router.patch("/me", { schema: { body: settingsSchema } }, async ({ user, body }): Promise<UserResponse> => {
    return { user: await updateUserSettings(dependencies, user, body) };
  });

  router.put(
    "/me/password",
    { schema: { body: passwordChangeSchema } },
    async (request): Promise<SessionResponse> => {
      const { user, body } = request;
      await confirmPassword(dependencies, request, body.password);
      const passwordHash = await hashPassword(body.newPassword);
      return db.transaction().execute(async (transaction) => {
        await replacePassword(transaction, user.id, passwordHash);
        return { token: await createSession(transaction, user.id, clock.now()), user };
      });
    },
  );

  router.get("/me/data", async (request, reply) => {
    await createThrottle(dependencies, request, "data_download", request.user.email).countRequest();
    return reply
      .type("application/json; charset=utf-8")
      .send(Readable.from(generateAccountJson(db, request.user.id), { objectMode: false }));
  });

  router.delete("/me", { schema: { body: passwordConfirmationSchema } }, async (request) => {
    await confirmPassword(dependencies, request, request.body.password);
    await deleteAccount(db, request.user);
    return {};
  });
}
