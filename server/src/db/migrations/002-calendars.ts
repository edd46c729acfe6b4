export const CALENDARS_SQL = `
  create table corporations (
    "id" uuid primary key,
    "userId" uuid not null references users on delete cascade,
    "profile" json not null,
    "feedToken" text not null unique,
    "archived" boolean not null,
    "delegatedRules" json not null,
    "prompts" json not null,
    "nextObligation" json,
    "unconfirmedCount" integer not null,
    "reconciledOn" date not null,
    "nextRollDate" date,
    "libraryVersion" text not null,
    "revision" uuid not null,
    "createdAt" timestamptz not null,
    "updatedAt" timestamptz not null
  );
  create index on corporations ("userId");

  create table events (
    "id" uuid primary key,
    "corporationId" uuid not null references corporations on delete cascade,
    "type" text not null,
    "date" date not null,
    "note" text not null,
    "forYearEnd" date
  );
  create index on events ("corporationId");

  -- The two event ids have no foreign key: a done filing outlives the event that started it.
  -- "explanation" is json, not jsonb, because reconciliation compares it with its keys in order.
  create table obligations (
    "id" uuid primary key,
    "corporationId" uuid not null references corporations on delete cascade,
    "ruleCode" text not null,
    "ruleVersion" integer not null,
    "eventId" uuid,
    "periodStart" date not null,
    "periodEnd" date not null,
    "periodLabel" text not null,
    "anchorDate" date not null,
    "openDate" date,
    "statutoryDate" date not null,
    "dueDate" date not null,
    "earlierDate" date,
    "explanation" json not null,
    "isDone" boolean not null,
    "filedDate" date,
    "notRequired" boolean not null,
    "note" text not null,
    "completedByEventId" uuid,
    "isUnconfirmed" boolean not null,
    "orphanState" text,
    "suspendedOn" date
  );
  create index on obligations ("corporationId", "dueDate");
`;
