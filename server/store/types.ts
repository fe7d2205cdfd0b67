import type { IdentityProvider } from "@/records/api";
import type { RecordKind, RecordOfKind, RecordSet } from "@/records/kinds";
import type { CoachMessage, Pool, Warning } from "@/records/schemas";
import type { PoolHistory } from "@/records/situation";
import type { User } from "@/records/tiers";

export interface StoredUser extends Omit<User, "tier"> {
  /** Rises by one for each record saved in the account. Pull cursors count in it. */
  revision: number;
}
export type UserChanges = Partial<Omit<StoredUser, "id" | "email" | "createdAt" | "revision">>;

export type RecordIds = Partial<Record<RecordKind, Set<string>>>;

export interface ChangePage {
  records: RecordSet;
  /** Of the last record in the page. */
  revision: number;
  more: boolean;
}

export interface StoredPhoto {
  id: string;
  bytes: Buffer;
  savedAt: Date;
}

/** Names one version of a record, exactly as a phone sent it. */
export interface Claim {
  id: string;
  digest: string;
}

/** One account's rows. Deleted records are left out, except where a method says otherwise. */
export interface AccountReader {
  record<Kind extends RecordKind>(kind: Kind, id: string): Promise<RecordOfKind[Kind] | null>;
  /** Archived ones too. */
  pools(): Promise<Pool[]>;
  history(poolId: string): PoolHistory;
  /** Newest first, in the order that they were saved. */
  coachMessages(poolId: string, limit: number): Promise<CoachMessage[]>;
  warnings(poolId: string): Promise<Warning[]>;
  photo(id: string): Promise<Buffer | null>;
  /** The records of a pool or, for plan steps, of a plan. */
  children<Kind extends RecordKind>(kind: Kind, parentIds: string[]): Promise<RecordOfKind[Kind][]>;
  /** Records in the order of their ids. */
  page<Kind extends RecordKind>(kind: Kind, afterId: string | null, limit: number): Promise<RecordOfKind[Kind][]>;
  /** All that a push must know, in one trip: the records with these ids, deleted or not, and the warnings. */
  versionsAndWarnings(ids: RecordIds): Promise<RecordSet>;
  claims(ids: string[]): Promise<Claim[]>;
  /** What was saved after a revision, deleted records too. */
  changes(afterRevision: number, limit: number): Promise<ChangePage>;
}

export interface PushWrites {
  records: RecordSet;
  claims: Claim[];
  deletedPhotoIds: string[];
}

export interface Account extends AccountReader {
  /** Makes all of the writes if the account is still at that revision, else none, and says which. */
  saveIfAt(revision: number, writes: PushWrites): Promise<boolean>;
}

export interface AccountWriter extends Account {
  /** As it stood when the lock was taken. */
  user: StoredUser;
  updateUser(changes: UserChanges): Promise<StoredUser>;
  /** Inserts or replaces each record under the account's next revision, so that every phone pulls it. */
  save(records: RecordSet): Promise<void>;
  savePhoto(photo: StoredPhoto): Promise<void>;
}

export interface Identity {
  provider: IdentityProvider;
  subject: string;
}

export interface Users {
  /** Adds the user or, when the address is taken, gives the user who has it. */
  findOrAdd(user: StoredUser): Promise<StoredUser>;
  byIdentity(identity: Identity): Promise<StoredUser | null>;
  /** False when the identity already has a user. */
  addIdentity(identity: Identity, userId: string): Promise<boolean>;
  /** Users in the order of their ids. */
  page(afterId: string | null, limit: number): Promise<StoredUser[]>;
  /** Removes the user with all their rows and photos. */
  remove(userId: string): Promise<void>;
}

export interface Sessions {
  add(tokenHash: string, userId: string, createdAt: Date): Promise<void>;
  user(tokenHash: string): Promise<StoredUser | null>;
  tokenHashesOf(userId: string): Promise<string[]>;
  remove(tokenHash: string): Promise<void>;
}

export interface EmailChallenge {
  email: string;
  tokenHash: string;
  codeHash: string;
  codeTries: number;
  expiresAt: string;
}

export interface EmailChallenges {
  add(challenge: EmailChallenge): Promise<void>;
  /** Raises `codeTries` on each of the address's challenges, and gives them. */
  countTry(email: string): Promise<EmailChallenge[]>;
  /** Removes the challenge. Of several callers, one gets it. */
  take(tokenHash: string): Promise<EmailChallenge | null>;
}

/** JSON values that every process shares. */
export interface Cache {
  /** Undefined when there is none or it has expired, so that null can be cached. */
  get<Value>(key: string, now: Date): Promise<Value | undefined>;
  set(key: string, value: unknown, expiresAt: Date): Promise<void>;
}

export interface Count {
  hits: number;
  expiresAt: string;
}

export interface Counters {
  /** Adds a hit. A counter that is new or has expired starts again, and lasts until `expiresAt`. */
  hit(key: string, now: Date, expiresAt: Date): Promise<Count>;
}

/** Everything that the server remembers. It holds no rules. */
export interface Store {
  users: Users;
  sessions: Sessions;
  emailChallenges: EmailChallenges;
  cache: Cache;
  counters: Counters;
  account(userId: string): Account;
  /**
   * Runs `work` under the account's lock, and keeps all of its writes or, if it throws, none.
   * Inside it, read through the writer that it is handed: a second connection may never come free.
   */
  transact<Result>(userId: string, work: (account: AccountWriter) => Promise<Result>): Promise<Result>;
  /** Drops expired challenges, cache entries and counters. */
  purgeExpired(now: Date): Promise<void>;
  /** Drops photos that have been neither saved nor named by a photo check or a log entry since a time. */
  purgeUnusedPhotos(since: Date): Promise<void>;
  ping(): Promise<void>;
  close(): Promise<void>;
}

/** Thrown by `transact` when the account was deleted meanwhile. */
export class MissingAccountError extends Error {}
