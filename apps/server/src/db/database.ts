import type { Kysely } from 'kysely';
import type { Tables } from './tables';

export type Queries = Kysely<Tables>;

/**
 * A transaction's body. It awaits nothing but its own queries, and changes nothing outside the
 * database, because it may share a commit with others or be run a second time.
 */
export type Work<Result> = (db: Queries) => Promise<Result>;

export interface Database {
  /** Runs the work against one snapshot. */
  read<Result>(work: Work<Result>): Promise<Result>;
  /**
   * Runs the work whole or not at all, and settles only once the outcome is on disk. `lock` names the row
   * that the work locks first, so that writes which would wait for each other can share a commit.
   */
  write<Result>(work: Work<Result>, lock?: string): Promise<Result>;
  close: () => Promise<void>;
}
