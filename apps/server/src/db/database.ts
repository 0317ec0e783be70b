import type { Kysely } from 'kysely';
import type { Tables } from './tables';

export type Queries = Kysely<Tables>;

/**
 * A transaction's body. It awaits nothing but its own queries, and changes nothing outside the
 * database, because it may share a commit with others or be run a second time.
 */
export type Work<Result> = (db: Queries) => Promise<Result>;

export interface Database {
  /** Runs a single query, which needs no transaction. */
  lookUp<Result>(query: Work<Result>): Promise<Result>;
  /** Runs the work against one snapshot. */
  read<Result>(work: Work<Result>): Promise<Result>;
  /**
   * Runs the work whole or not at all, and settles only once the outcome is on disk. `lock` names the row
   * that the work locks first, so that writes which would wait for each other can share a commit.
   */
  write<Result>(work: Work<Result>, lock?: string): Promise<Result>;
  /** Clears erased text out of SQLite's log. PostgreSQL clears its own files as it vacuums. */
  scrub(): Promise<void>;
  close: () => Promise<void>;
}

/** How many statements a connection keeps prepared. */
export const PREPARED_STATEMENTS = 300;
/** Longer statements carry long lists of parameters, and seldom come again. */
export const PREPARED_SQL_LENGTH = 2500;
