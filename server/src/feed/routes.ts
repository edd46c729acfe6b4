import { createTextSchema, type FeedTokenResponse, type UserResponse } from "@jalon/contract";
import { object } from "yup";
import { toUser, updateUser } from "../accounts/users.ts";
import { editCalendar } from "../calendars/edit.ts";
import { getToday } from "../clock.ts";
import type { Dependencies } from "../dependencies.ts";
import { NotFoundError } from "../http/errors.ts";
import { getRequestLanguage } from "../http/language.ts";
import { idParamsSchema, type Router } from "../http/validation.ts";
import { createToken } from "../tokens.ts";
import { formatCalendar } from "./icalendar.ts";
import { SCRIPT, STYLESHEET } from "./landing-page-assets.ts";
import { renderLandingPage, renderNotFoundPage } from "./landing-page.ts";
import { findFeed, listFeedEvents } from "./queries.ts";

const tokenParamsSchema = object({ token: createTextSchema(100).required() }).required();

function getFeedUrl(publicUrl: string, feedToken: string): string {
  return `${publicUrl}/feeds/${feedToken}.ics`;
}

/** These routes need no session: the token in the path is the credential. */
export function registerFeedRoutes(router: Router, { db, clock, settings }: Dependencies): void {
  router.addHook("onRequest", async (_request, reply) => {
    reply.header("cache-control", "no-store");
  });

  router.get("/feeds/:token.ics", { schema: { params: tokenParamsSchema } }, async ({ params }, reply) => {
    const feed = await findFeed(db, params.token);
    if (!feed) throw new NotFoundError("Feed");
    const events = await listFeedEvents(db, feed, getToday(clock));
    reply.type("text/calendar; charset=utf-8");
    return formatCalendar(feed, events, settings.publicUrl);
  });

  router.get("/feeds/:token", { schema: { params: tokenParamsSchema } }, async (request, reply) => {
    const { token } = request.params;
    const feed = await findFeed(db, token);
    reply.type("text/html; charset=utf-8");
    if (feed) return renderLandingPage(feed, getFeedUrl(settings.publicUrl, token));
    reply.code(404);
    return renderNotFoundPage(getRequestLanguage(request));
  });

  for (const { path, contentType, body } of [STYLESHEET, SCRIPT]) {
    router.get(path, (_request, reply) => reply.type(contentType).send(body));
  }
}

export function registerFeedTokenRoutes(router: Router, dependencies: Dependencies): void {
  const { db, settings } = dependencies;

  router.post(
    "/corporations/:id/feed-token",
    { schema: { params: idParamsSchema } },
    async ({ user, params }): Promise<FeedTokenResponse> => {
      const feedToken = createToken();
      await editCalendar(dependencies, user.id, params.id, () => ({ feedToken }));
      return { feedUrl: getFeedUrl(settings.publicUrl, feedToken) };
    },
  );

  router.post("/me/feed-token", async ({ user }): Promise<FeedTokenResponse & UserResponse> => {
    const row = await updateUser(db, user.id, { feedToken: createToken() });
    return { feedUrl: getFeedUrl(settings.publicUrl, row.feedToken), user: toUser(row) };
  });
}
