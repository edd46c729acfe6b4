import type { TrackedObligation } from "@jalon/calendar";
import type {
  CorporationEvent,
  DeviceInput,
  IsoDate,
  Language,
  MfaMethod,
  Obligation,
  Profile,
  Prompt,
  Reminder,
  Wording,
} from "@jalon/contract";
import type { Generated } from "kysely";

export interface UserTable {
  id: Generated<string>;
  email: string;
  passwordHash: string;
  mfaMethod: MfaMethod | null;
  mfaPhone: string | null;
  encryptedAuthenticatorKey: string | null;
  /** The TOTP time step of the last accepted code; only a later step is accepted next. */
  lastAuthenticatorStep: number | null;
  recoveryCodeHashes: Generated<Buffer[]>;
  pushEnabled: Generated<boolean>;
  reminderLeadDays: Generated<number[]>;
  citationLang: Language;
  language: Language;
  feedToken: string;
  emailFailedOn: IsoDate | null;
  createdAt: Date;
}

export interface ChallengeTable {
  id: Generated<string>;
  purpose: "sign_up" | "sign_in" | "enrolment";
  email: string;
  /** Null when no code was sent. */
  codeHash: Buffer | null;
  details: object;
  attemptCount: Generated<number>;
  expiresAt: Date;
}

interface ThrottleCounterRow {
  key: Buffer;
  count: number;
  expiresAt: Date;
}

interface TokenRow {
  tokenHash: Buffer;
  userId: string;
  expiresAt: Date;
}

export interface CorporationRow {
  id: string;
  userId: string;
  profile: Profile;
  feedToken: string;
  archived: boolean;
  delegatedRules: string[];
  /** This and the next two columns are derived at each recalculation, so that the list needs no join. */
  prompts: Prompt[];
  nextObligation: Obligation | null;
  unconfirmedCount: number;
  reconciledOn: IsoDate;
  nextRollDate: IsoDate | null;
  libraryVersion: string;
  /** Replaced at every write; the sync ETag is a hash of these. */
  revision: string;
  createdAt: Date;
  updatedAt: Date;
}

export interface ObligationRow extends TrackedObligation {
  corporationId: string;
}

interface ReminderTable {
  id: Generated<string>;
  obligationId: string;
  channel: Reminder["channel"];
  sendAt: Date;
  sentAt: Date | null;
  state: Generated<Reminder["state"]>;
  userId: string;
  /** The obligation's due date when the reminder was queued. */
  dueDate: IsoDate;
}

/** A user's one reminder email of a Toronto date. */
interface DigestTable {
  userId: string;
  date: IsoDate;
  failureCount: Generated<number>;
  /** Null once the digest is complete. */
  nextAttemptAt: Date | null;
}

interface DeviceTable extends DeviceInput {
  id: Generated<string>;
  userId: string;
  sessionTokenHash: Buffer;
}

export interface WordingTable extends Wording {
  sourceId: string;
  language: Language;
  /** The name of the wording file that supplied the text; null if a whole act or page did. */
  wordingFile: string | null;
  /** Replaced at every write; the sync ETag is a hash of these. */
  revision: Generated<string>;
}

/** Columns carry the same names as the fields of the engine and the API. */
export interface Tables {
  users: UserTable;
  sessions: TokenRow;
  passwordResets: TokenRow;
  challenges: ChallengeTable;
  throttleCounters: ThrottleCounterRow;
  corporations: CorporationRow;
  events: CorporationEvent;
  obligations: ObligationRow;
  wording: WordingTable;
  reminders: ReminderTable;
  digests: DigestTable;
  devices: DeviceTable;
}
