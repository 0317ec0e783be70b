import { setTimeout as sleep } from 'node:timers/promises';
import { memoize, noop } from 'es-toolkit';
import type { FastifyBaseLogger } from 'fastify';
import pLimit from 'p-limit';
import type { MailQueue } from '../db/queries/mail';
import { removeAbandonedParts } from '../photos/files';
import type { Backend } from '../services/backend';
import { pruneSignIn } from '../services/sign-in';
import { deliverNext, findDueQueues } from './delivery';
import { removeOldMail } from './saved';
import { TIMED_MAIL } from './timed';
import { senderFor, type Delivery } from './transport';

const LOOK_EVERY_MS = 1000;
const TIDY_EVERY_MS = 60 * 60_000;
/** For each priority. Mail servers allow a sender only a few connections. */
const SENDS_AT_ONCE = 3;
/** A send that takes longer goes on, but gives up its place, so that a hang delays nobody else. */
const SLOW_SEND_MS = 2000;
/** A mail that is still in hand after this is sent again once its claim runs out. */
const STOP_WITHIN_MS = 4000;

export interface MailWorker {
  /** Waits for the mail in hand, so that it is not sent again after a restart. */
  stop(): Promise<void>;
}

/** Sends the queue, queues timed mail and clears what has expired. Any number of processes may run one. */
export function startMailWorker(
  backend: Backend,
  log: Pick<FastifyBaseLogger, 'warn' | 'error'>,
): MailWorker {
  const send = senderFor(backend);
  const stopping = new AbortController();
  const { signal } = stopping;
  const placesFor = memoize((_priority: number) => pLimit(SENDS_AT_ONCE));
  const sending = new Map<string, Promise<void>>();

  const logError = (err: unknown): void => log.error({ err }, 'The mail worker failed, and will try again');
  const logFailure = ({ error, outcome }: Delivery): void =>
    log.warn({ err: error, willRetry: outcome === 'waiting' }, 'A mail was not delivered');
  const atMost = (ms: number, work: Promise<unknown>): Promise<unknown> =>
    Promise.race([work, sleep(ms, null, { ref: false })]);

  async function sendAll(queue: MailQueue): Promise<void> {
    let hadMail = Promise.resolve(true);
    while (await hadMail) {
      await placesFor(queue.priority)(() => {
        hadMail = signal.aborted ? Promise.resolve(false) : deliverNext(backend, send, queue, logFailure);
        return atMost(SLOW_SEND_MS, hadMail);
      });
    }
  }

  async function startSending(): Promise<void> {
    for (const queue of await findDueQueues(backend)) {
      const key = `${queue.priority} ${queue.recipient}`;
      if (sending.has(key)) continue;
      const sent = sendAll(queue).catch(logError);
      sending.set(key, sent);
      void sent.then(() => sending.delete(key));
    }
  }

  let lastTidyMs = 0;
  async function tidy(): Promise<void> {
    // Sessions go only when two readings of the clock, an hour apart, agree that they have expired.
    const agreedMs = Math.min(lastTidyMs, backend.now());
    lastTidyMs = backend.now();
    await removeOldMail(backend);
    await removeAbandonedParts(backend.paths.photos);
    await pruneSignIn(backend, agreedMs);
  }

  async function repeat(everyMs: number, job: () => Promise<void>): Promise<void> {
    while (!signal.aborted) {
      await job().catch(logError);
      await sleep(everyMs, null, { signal }).catch(noop);
    }
  }

  const wake = (): void => void startSending().catch(logError);
  backend.signals.on('mail', wake);
  const loops = [
    ...TIMED_MAIL.map((job) => repeat(LOOK_EVERY_MS, () => job(backend))),
    repeat(LOOK_EVERY_MS, startSending),
    repeat(TIDY_EVERY_MS, tidy),
  ];
  return {
    async stop() {
      stopping.abort();
      backend.signals.off('mail', wake);
      await atMost(STOP_WITHIN_MS, Promise.all([...loops, ...sending.values()]));
    },
  };
}
