import { sql } from "kysely";
import { requireSession } from "./accounts/authentication.ts";
import { registerAccountRoutes, registerSignedOutRoutes } from "./accounts/routes.ts";
import { registerCorporationRoutes } from "./corporations/routes.ts";
import type { Dependencies } from "./dependencies.ts";
import { registerEventRoutes } from "./events/routes.ts";
import { registerFeedTokenRoutes } from "./feed/routes.ts";
import { HttpError, rejectUnknownRoute } from "./http/errors.ts";
import type { Router } from "./http/validation.ts";
import { registerObligationRoutes } from "./obligations/routes.ts";
import { registerPushRoutes } from "./reminders/routes.ts";
import { registerSpreadsheetRoutes } from "./spreadsheets/routes.ts";
import { registerSyncRoute } from "./sync/routes.ts";

/** Many HTTP clients send a JSON content type on a DELETE or POST that has no body. */
function acceptEmptyJsonBody(router: Router): void {
  const parseJson = router.getDefaultJsonParser("error", "error");
  router.addContentTypeParser<string>("application/json", { parseAs: "string" }, (request, body, done) =>
    body === "" ? done(null, undefined) : parseJson(request, body, done),
  );
}

function registerPrivateRoutes(router: Router, dependencies: Dependencies): void {
  requireSession(router, dependencies);
  registerAccountRoutes(router, dependencies);
  registerCorporationRoutes(router, dependencies);
  registerEventRoutes(router, dependencies);
  registerFeedTokenRoutes(router, dependencies);
  registerObligationRoutes(router, dependencies);
  registerPushRoutes(router, dependencies);
  registerSpreadsheetRoutes(router, dependencies);
  registerSyncRoute(router, dependencies);
}

export function registerApi(router: Router, dependencies: Dependencies): void {
  acceptEmptyJsonBody(router);
  router.addHook("onRequest", async (_request, reply) => {
    reply.header("cache-control", "no-store");
  });
  router.setNotFoundHandler(rejectUnknownRoute);
  router.get("/health", async () => {
    await sql`select 1`.execute(dependencies.db).catch(() => {
      throw new HttpError(503, "database_unavailable", "The database does not answer");
    });
    return { status: "ok" };
  });
  registerSignedOutRoutes(router, dependencies);
  router.register(async (privateRouter) => registerPrivateRoutes(privateRouter, dependencies));
}
