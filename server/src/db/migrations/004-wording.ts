export const WORDING_SQL = `
  create table wording (
    "sourceId" text not null,
    "language" text not null,
    "text" text not null,
    "copyUrl" text,
    "copyDate" text,
    "currentTo" date,
    "wordingFile" text,
    "revision" uuid not null default gen_random_uuid(),
    primary key ("sourceId", "language")
  );
`;
