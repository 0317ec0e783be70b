/** Writes that arrive together share one commit, since syncing the disk costs more than their queries. */
import { setImmediate as nextTurn } from 'node:timers/promises';
import pLimit from 'p-limit';
import type { Work } from './database';

const WRITES_PER_COMMIT = 64;

/** Runs the works in one transaction, and gives their results once it is committed. */
type Commit = (works: Work<unknown>[]) => Promise<unknown[]>;

/** One of a transaction's works failed, as opposed to the database, and nothing was stored. */
export class WorkFailed extends Error {
  /** Its place among the works. */
  readonly index: number;

  constructor(index: number, cause: unknown) {
    super(undefined, { cause });
    this.index = index;
  }
}

interface WaitingWrite {
  work: Work<unknown>;
  resolve: (result: unknown) => void;
  reject: (error: unknown) => void;
}

export interface SharedCommits {
  write: <Result>(work: Work<Result>) => Promise<Result>;
  /** Resolves once the writes so far are answered. */
  finish: () => Promise<unknown>;
}

/** A write that failed is tried alone, and those on either side of it still share a commit. */
const splitAround = (batch: WaitingWrite[], index: number): WaitingWrite[][] =>
  [batch.slice(0, index), batch.slice(index, index + 1), batch.slice(index + 1)].filter(
    (part) => part.length > 0,
  );

export function shareCommits(commit: Commit): SharedCommits {
  const inTurn = pLimit(1);
  let filling: WaitingWrite[] = [];

  async function answer(batch: WaitingWrite[]): Promise<void> {
    try {
      const results = await commit(batch.map(({ work }) => work));
      batch.forEach(({ resolve }, index) => resolve(results[index]));
    } catch (error) {
      if (!(error instanceof WorkFailed)) for (const { reject } of batch) reject(error);
      else if (batch.length === 1) batch[0]?.reject(error.cause);
      else for (const part of splitAround(batch, error.index)) await answer(part);
    }
  }

  async function answerOnceFilled(batch: WaitingWrite[]): Promise<void> {
    await nextTurn();
    if (filling === batch) filling = [];
    await answer(batch);
  }

  return {
    write: <Result>(work: Work<Result>) =>
      new Promise<unknown>((resolve, reject) => {
        if (filling.length === WRITES_PER_COMMIT) filling = [];
        if (filling.push({ work, resolve, reject }) === 1) void inTurn(answerOnceFilled, filling);
      }) as Promise<Result>,
    finish: () => inTurn(nextTurn),
  };
}
