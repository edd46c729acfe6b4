import { createCipheriv, createDecipheriv, createHmac, hkdfSync, randomBytes } from "node:crypto";

const CIPHER = "aes-256-gcm";
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

function deriveKey(secretKey: string, usage: "hmac" | "encryption"): Buffer {
  return Buffer.from(hkdfSync("sha256", secretKey, "", usage, 32));
}

/** Hashes a guessable `text`, such as a 6-digit code, so that a copy of the database cannot reverse it. */
export function computeHmac(secretKey: string, text: string): Buffer {
  return createHmac("sha256", deriveKey(secretKey, "hmac")).update(text).digest();
}

/** Returns the nonce, the ciphertext and the authentication tag, in base 64. */
export function encryptText(secretKey: string, text: string): string {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv(CIPHER, deriveKey(secretKey, "encryption"), nonce);
  return Buffer.concat([nonce, cipher.update(text), cipher.final(), cipher.getAuthTag()]).toString("base64");
}

/** Throws if `encryptedText` was altered or was encrypted under another `secretKey`. */
export function decryptText(secretKey: string, encryptedText: string): string {
  const bytes = Buffer.from(encryptedText, "base64");
  const decipher = createDecipheriv(
    CIPHER,
    deriveKey(secretKey, "encryption"),
    bytes.subarray(0, NONCE_BYTES),
  );
  decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
  return Buffer.concat([
    decipher.update(bytes.subarray(NONCE_BYTES, -TAG_BYTES)),
    decipher.final(),
  ]).toString();
}
