import { number, object, string, ValidationError } from "yup";
import { isAddressRange } from "./http/network-address.ts";

export interface Settings {
  databaseUrl: string;
  smtpUrl: string;
  mailFrom: string;
  /** The origin that users reach, without a trailing slash. */
  publicUrl: string;
  secretKey: string;
  host: string;
  port: number;
  logLevel: string;
  /** The address of an email-to-SMS gateway, in which `{number}` stands for the 10-digit phone number. */
  smsGateway: string | undefined;
  /** The addresses and CIDR ranges whose `X-Forwarded-For` header is trusted. */
  trustedProxies: string[];
}

export class SettingsError extends Error {}

const LOOPBACK_HOSTNAME = /^(localhost|127(\.\d+){3}|\[::1\])$/;

function hasProtocol(text: string, protocols: string[]): boolean {
  return protocols.some((protocol) => text.startsWith(`${protocol}://`));
}

/** An unescaped "/", "?" or "#" in a password ends the host early, which leaves the "@" after it. */
function isSmtpUrl(text: string): boolean {
  if (!hasProtocol(text, ["smtp", "smtps"]) || !URL.canParse(text)) return false;
  const { hostname, pathname, search, hash } = new URL(text);
  return hostname !== "" && !(pathname + search + hash).includes("@");
}

function isPublicUrl(text: string): boolean {
  if (!URL.canParse(text)) return false;
  const { protocol, hostname, pathname } = new URL(text);
  return (
    pathname === "/" && (protocol === "https:" || (protocol === "http:" && LOOPBACK_HOSTNAME.test(hostname)))
  );
}

function splitList(text: string): string[] {
  return text.split(/[\s,]+/).filter(Boolean);
}

const requiredSetting = string().required("${path} is not set");

const environmentSchema = object({
  DATABASE_URL: requiredSetting.test(
    "url",
    "${path} must start with postgres://",
    (text) => !text || hasProtocol(text, ["postgres", "postgresql"]),
  ),
  SMTP_URL: requiredSetting.test(
    "url",
    "${path} must be smtp[s]://[user:password@]host[:port], with / ? and # in the password percent-encoded",
    (text) => !text || isSmtpUrl(text),
  ),
  MAIL_FROM: requiredSetting.matches(
    /\S@\S/,
    "${path} must contain an email address, such as Jalon <jalon@example.ca>",
  ),
  PUBLIC_URL: requiredSetting.test(
    "url",
    "${path} must be an https origin with no path; http is allowed on loopback only",
    (text) => !text || isPublicUrl(text),
  ),
  SECRET_KEY: requiredSetting.min(32, "${path} must have at least ${min} characters"),
  SMS_GATEWAY: string().matches(
    /^[^\s@]*\{number\}[^\s@]*@[^\s@]+$/,
    "${path} must be an email address with {number} in it, such as {number}@sms.example.ca",
  ),
  TRUST_PROXY: string()
    .default("")
    .test("ranges", "${path} must list IP addresses or CIDR ranges, such as 127.0.0.1,10.0.0.0/8", (text) =>
      splitList(text).every(isAddressRange),
    ),
  HOST: string().default("0.0.0.0"),
  PORT: number().typeError("${path} must be a number").integer().min(0).max(65_535).default(3000),
  LOG_LEVEL: string().oneOf(["silent", "error", "warn", "info", "debug"]).default("info"),
});

/** Environment files and container definitions pass an unset variable as an empty string. */
function omitEmptyValues(environment: NodeJS.ProcessEnv): object {
  return Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== ""));
}

function toSettingsError(error: unknown): unknown {
  return ValidationError.isError(error) ? new SettingsError(error.errors.join("\n")) : error;
}

/** For a command that needs the database alone. */
export function readDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  try {
    return environmentSchema.pick(["DATABASE_URL"]).validateSync(omitEmptyValues(environment)).DATABASE_URL;
  } catch (error) {
    throw toSettingsError(error);
  }
}

/** Throws a `SettingsError` that names every missing or invalid variable. */
export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  try {
    const values = environmentSchema.validateSync(omitEmptyValues(environment), { abortEarly: false });
    return {
      databaseUrl: values.DATABASE_URL,
      smtpUrl: values.SMTP_URL,
      mailFrom: values.MAIL_FROM,
      publicUrl: new URL(values.PUBLIC_URL).origin,
      secretKey: values.SECRET_KEY,
      host: values.HOST,
      port: values.PORT,
      logLevel: values.LOG_LEVEL,
      smsGateway: values.SMS_GATEWAY,
      trustedProxies: splitList(values.TRUST_PROXY),
    };
  } catch (error) {
    throw toSettingsError(error);
  }
}
