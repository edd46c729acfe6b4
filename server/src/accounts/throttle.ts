import type { FastifyRequest } from "fastify";
import { sql } from "kysely";
import { addMinutes } from "../clock.ts";
import type { Database } from "../db/database.ts";
import type { Dependencies } from "../dependencies.ts";
import { ThrottledError } from "../http/errors.ts";
import { getClientNetwork } from "../http/network-address.ts";
import { computeHmac } from "./secrets.ts";
import { THROTTLE_LIMITS, type ThrottledAction, type ThrottleLimit } from "./throttle-limits.ts";

interface Counter extends ThrottleLimit {
  key: Buffer;
}

interface Throttle {
  /** Counts one request; throws a `ThrottledError` if it is over a limit. */
  countRequest: () => Promise<void>;
  /** Returns the result of `verify` and counts a false one; throws a `ThrottledError` once a limit is reached. */
  runAttempt: (verify: () => Promise<boolean> | boolean) => Promise<boolean>;
  clearEmailCounters: () => Promise<void>;
}

function createThrottledError(expiresAt: Date, now: Date): ThrottledError {
  return new ThrottledError(Math.ceil((expiresAt.getTime() - now.getTime()) / 1000));
}

async function checkCounters(db: Database, counters: Counter[], now: Date): Promise<void> {
  const exhausted = await db
    .selectFrom("throttleCounters")
    .select("expiresAt")
    .where("expiresAt", ">", now)
    .where((eb) =>
      eb.or(counters.map(({ key, maxCount }) => eb("key", "=", key).and("count", ">=", maxCount))),
    )
    .orderBy("expiresAt", "desc")
    .executeTakeFirst();
  if (exhausted) throw createThrottledError(exhausted.expiresAt, now);
}

/** Atomically adds `increment` to each counter in turn, and throws at the first that was already at its limit. */
async function incrementCounters(
  db: Database,
  counters: Counter[],
  increment: number,
  now: Date,
): Promise<void> {
  const isRunning = sql`"throttleCounters"."expiresAt" > ${now} and "throttleCounters"."count" > 0`;
  for (const { key, maxCount, windowMinutes } of counters) {
    const { count, expiresAt } = await db
      .insertInto("throttleCounters")
      .values({ key, count: increment, expiresAt: addMinutes(now, windowMinutes) })
      .onConflict((conflict) =>
        conflict.column("key").doUpdateSet({
          count: sql`excluded."count" + case when ${isRunning} then "throttleCounters"."count" else 0 end`,
          expiresAt: sql`case when ${isRunning} then "throttleCounters"."expiresAt" else excluded."expiresAt" end`,
        }),
      )
      .returning(["count", "expiresAt"])
      .executeTakeFirstOrThrow();
    if (count - increment >= maxCount) throw createThrottledError(expiresAt, now);
  }
}

/** Applies the limits of `action` to the client's network and to `email`, whether or not it has an account. */
export function createThrottle(
  { db, clock, settings }: Dependencies,
  request: FastifyRequest,
  action: ThrottledAction,
  email: string,
): Throttle {
  const subjects = { email, network: getClientNetwork(request) };
  const counters = THROTTLE_LIMITS[action].map((limit) => ({
    ...limit,
    key: computeHmac(settings.secretKey, `${action} ${limit.windowMinutes} ${subjects[limit.scope]}`),
  }));
  return {
    countRequest: () => incrementCounters(db, counters, 1, clock.now()),
    runAttempt: async (verify) => {
      await checkCounters(db, counters, clock.now());
      const isCorrect = await verify();
      // Concurrent attempts all pass the check above. The upsert serializes them, so one that is over
      // the limit is refused even when it is correct.
      await incrementCounters(db, counters, isCorrect ? 0 : 1, clock.now());
      return isCorrect;
    },
    clearEmailCounters: async () => {
      const keys = counters.filter(({ scope }) => scope === "email").map(({ key }) => key);
      await db.deleteFrom("throttleCounters").where("key", "in", keys).execute();
    },
  };
}
