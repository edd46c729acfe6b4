export const ACCOUNTS_SQL = `
  create table users (
    "id" uuid primary key default gen_random_uuid(),
    "email" text not null unique,
    "passwordHash" text not null,
    "mfaMethod" text,
    "mfaPhone" text,
    "encryptedAuthenticatorKey" text,
    "lastAuthenticatorStep" integer,
    "recoveryCodeHashes" bytea[] not null default '{}',
    "pushEnabled" boolean not null default false,
    "reminderLeadDays" integer[] not null default '{30,7,1}',
    "citationLang" text not null,
    "language" text not null,
    "feedToken" text not null unique,
    "createdAt" timestamptz not null
  );

  create table sessions (
    "tokenHash" bytea primary key,
    "userId" uuid not null references users on delete cascade,
    "expiresAt" timestamptz not null
  );
  create index on sessions ("userId");

  -- Keyed by email, not by user, because a sign-up has no user yet.
  create table challenges (
    "id" uuid primary key default gen_random_uuid(),
    "purpose" text not null,
    "email" text not null,
    "codeHash" bytea,
    "details" json not null,
    "attemptCount" integer not null default 0,
    "expiresAt" timestamptz not null
  );
  create index on challenges ("email");

  create table "passwordResets" (
    "tokenHash" bytea primary key,
    "userId" uuid not null references users on delete cascade,
    "expiresAt" timestamptz not null
  );
  create index on "passwordResets" ("userId");

  create table "throttleCounters" (
    "key" bytea primary key,
    "count" integer not null,
    "expiresAt" timestamptz not null
  );
`;
