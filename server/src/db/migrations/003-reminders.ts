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
