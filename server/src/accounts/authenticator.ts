import type { AuthenticatorSetup } from "@jalon/contract";
import { TOTP } from "otpauth";
import QRCode from "qrcode";
import type { Dependencies } from "../dependencies.ts";
import { normalizeCode } from "./challenges.ts";
import { decryptText } from "./secrets.ts";
import type { UserRow } from "./users.ts";

/** Generates a key for RFC 6238's defaults, which every authenticator supports: SHA-1, 6 digits, 30 seconds. */
export async function createAuthenticatorSetup(email: string): Promise<AuthenticatorSetup> {
  const totp = new TOTP({ issuer: "Jalon", label: email });
  const uri = totp.toString();
  return { key: totp.secret.base32, uri, qrCodeSvg: await QRCode.toString(uri, { type: "svg" }) };
}

/** Returns the time step of `code` if it is the current one or a neighbour, else null. */
export function findAuthenticatorStep(
  { clock, settings }: Dependencies,
  encryptedKey: string,
  code: string,
): number | null {
  const token = normalizeCode(code);
  // otpauth throws on a token with multi-byte characters.
  if (!/^\d+$/.test(token)) return null;
  const totp = new TOTP({ secret: decryptText(settings.secretKey, encryptedKey) });
  const timestamp = clock.now().getTime();
  const stepOffset = totp.validate({ token, timestamp, window: 1 });
  return stepOffset === null ? null : totp.counter({ timestamp }) + stepOffset;
}

/** Accepts `code` only if its time step is later than that of every code accepted before. */
export async function redeemAuthenticatorCode(
  dependencies: Dependencies,
  row: UserRow,
  code: string,
): Promise<boolean> {
  if (row.encryptedAuthenticatorKey === null) return false;
  const step = findAuthenticatorStep(dependencies, row.encryptedAuthenticatorKey, code);
  if (step === null) return false;
  const { numUpdatedRows } = await dependencies.db
    .updateTable("users")
    .set({ lastAuthenticatorStep: step })
    .where("id", "=", row.id)
    .where("lastAuthenticatorStep", "<", step)
    .executeTakeFirstOrThrow();
  return numUpdatedRows === 1n;
}
