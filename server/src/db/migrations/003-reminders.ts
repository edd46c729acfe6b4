export const REMINDERS_SQL = `
  create table reminders (
    "id" uuid primary key default gen_random_uuid(),
    "obligationId" uuid not null references obligations on delete cascade,
    "channel" text not null,
    "sendAt" timestamptz not null,
    "sentAt" timestamptz,
    "state" text not null
  );
  create index on reminders ("obligationId");
`;
