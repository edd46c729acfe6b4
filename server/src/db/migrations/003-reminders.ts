export const REMINDERS_SQL = `
  -- "id" has no index and "userId" no foreign key: this is the largest table, and "obligationId" serves for both.
  create table reminders (
    "id" uuid not null default gen_random_uuid(),
    "obligationId" uuid not null references obligations on delete cascade,
    "userId" uuid not null,
    "sendAt" timestamptz not null,
    "sentAt" timestamptz,
    "dueDate" date not null,
    "channel" text not null,
    "state" text not null default 'queued',
    primary key ("obligationId", "channel", "sendAt")
  );
  create index on reminders ("sendAt") where "state" = 'queued';
  create index on reminders ("userId", "channel", "sendAt") where "state" = 'queued';

  create table digests (
    "userId" uuid not null references users on delete cascade,
    "date" date not null,
    "failureCount" integer not null default 0,
    "nextAttemptAt" timestamptz,
    primary key ("userId", "date")
  );
  create index on digests ("date", "nextAttemptAt") where "nextAttemptAt" is not null;

  create table devices (
    "id" uuid primary key default gen_random_uuid(),
    "userId" uuid not null references users on delete cascade,
    "sessionTokenHash" bytea not null unique references sessions on delete cascade,
    "pushToken" text not null,
    "platform" text not null,
    "endpointId" uuid not null
  );
  create index on devices ("userId");

  alter table users add "emailFailedOn" date;

  -- A feed event's SEQUENCE is the sum of these three counters. Each counts changes to what the event shows.
  alter table users add "feedSequence" integer not null default 0;
  alter table corporations add "feedSequence" integer not null default 0;
  alter table obligations add "feedSequence" integer not null default 0;

  create function increment_feed_sequence() returns trigger language plpgsql as $$
    begin
      new."feedSequence" := old."feedSequence" + 1;
      return new;
    end
  $$;
  create trigger feed_sequence before update on users for each row
    when (old."language" <> new."language")
    execute function increment_feed_sequence();
  create trigger feed_sequence before update on corporations for each row
    when (old."libraryVersion" <> new."libraryVersion" or old."profile"->>'legalName' <> new."profile"->>'legalName')
    execute function increment_feed_sequence();
  create trigger feed_sequence before update on obligations for each row
    execute function increment_feed_sequence();
`;
