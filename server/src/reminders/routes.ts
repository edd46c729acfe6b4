import { deviceSchema, type PushQueueResponse } from "@jalon/contract";
import { getBearerToken } from "../accounts/authentication.ts";
import type { Dependencies } from "../dependencies.ts";
import type { Router } from "../http/validation.ts";
import { registerDevice } from "./devices.ts";
import { listPushNotifications } from "./push-queue.ts";

export function registerPushRoutes(router: Router, dependencies: Dependencies): void {
  const { db, clock } = dependencies;

  router.post("/devices", { schema: { body: deviceSchema } }, async (request) => {
    await registerDevice(dependencies, request.user.id, getBearerToken(request), request.body);
    return {};
  });

  router.get("/push-queue", async ({ user }): Promise<PushQueueResponse> => {
    return { notifications: await listPushNotifications(db, user, clock.now()) };
  });
}
