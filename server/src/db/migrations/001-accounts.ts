export const ACCOUNTS_SQL = `
  create table users (
    "id" uuid primary key default gen_random_uuid(),
    "email" text not null unique,
    "passwordHash" text not null,
    "mfaMethod" text,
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
`;
