import { sql } from "kysely";
import type { Database } from "../db/database.ts";
import type { Dependencies } from "../dependencies.ts";
import { describeMailError, isPermanentRejection } from "../mail/errors.ts";
import { toMailMessage } from "./messages.ts";
import { buildNoticeMail, type SecurityNotice } from "./notice-messages.ts";

export const SECURITY_NOTICE_TASK = "send_security_notice";

export interface SecurityNoticePayload {
  userId: string;
  notice: SecurityNotice;
}

/** The job commits with `transaction`, so a mail outage neither blocks the change nor loses its notice. */
export async function enqueueSecurityNotice(
  transaction: Database,
  payload: SecurityNoticePayload,
): Promise<void> {
  await sql`select graphile_worker.add_job(${SECURITY_NOTICE_TASK}, ${payload})`.execute(transaction);
}

/** Throws on a temporary mail error, so that graphile-worker retries the job with back-off. */
export async function sendSecurityNotice(
  { db, mailer, settings }: Dependencies,
  { userId, notice }: SecurityNoticePayload,
): Promise<void> {
  const user = await db
    .selectFrom("users")
    .select(["email", "language"])
    .where("id", "=", userId)
    .executeTakeFirst();
  if (!user) return;
  const content = buildNoticeMail(notice, user.language, settings.publicUrl);
  await mailer.send(toMailMessage(user.email, content)).catch((error: unknown) => {
    if (!isPermanentRejection(error)) throw new Error(describeMailError(error));
  });
}
