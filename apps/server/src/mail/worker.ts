import type { FastifyBaseLogger } from 'fastify';
import { removeAbandonedParts } from '../photos/files';
import type { Backend } from '../services/backend';
import { queueDueReports } from '../services/email-schedules';
import { pruneSignIn } from '../services/sign-in';
import { deliverNext } from './delivery';
import { senderFor } from './transport';

const LOOK_EVERY_MS = 1000;
const TIDY_EVERY_MS = 60 * 60_000;
/** A long queue is sent in rounds, so that it does not hold up the schedules. */
const MAILS_PER_ROUND = 200;

export interface MailWorker {
  /** Waits for the mail in hand, so that it is not sent again after a restart. */
  stop(): Promise<void>;
}

/** Sends the queue and runs the e-mail schedules. Any number of processes may run one. */
export function startMailWorker(
  backend: Backend,
  log: Pick<FastifyBaseLogger, 'warn' | 'error'>,
): MailWorker {
  const send = senderFor(backend);
  let isStopped = false;
  let isWanted = false;
  let endRest = (): void => undefined;
  let nextTidyMs = 0;

  function wake(): void {
    isWanted = true;
    endRest();
  }

  async function round(): Promise<void> {
    await queueDueReports(backend);
    for (let count = 0; count < MAILS_PER_ROUND && !isStopped; count += 1) {
      const delivery = await deliverNext(backend, send);
      if (!delivery) return;
      if (!delivery.error) continue;
      const willRetry = delivery.retry.length > 0;
      log.warn({ err: delivery.error, willRetry }, 'A mail was not delivered');
      // The mail server is probably down, and the rest of the queue would fail as fast as it is tried.
      if (willRetry) return;
    }
    isWanted = true;
  }

  async function tidy(): Promise<void> {
    if (backend.now() < nextTidyMs) return;
    nextTidyMs = backend.now() + TIDY_EVERY_MS;
    await pruneSignIn(backend);
    await removeAbandonedParts(backend.paths.photos);
  }

  const rest = (): Promise<void> =>
    new Promise((resolve) => {
      if (isWanted || isStopped) return resolve();
      const timer = setTimeout(resolve, LOOK_EVERY_MS);
      endRest = () => {
        clearTimeout(timer);
        resolve();
      };
    });

  async function run(): Promise<void> {
    while (!isStopped) {
      isWanted = false;
      await round()
        .then(tidy)
        .catch((err: unknown) => log.error({ err }, 'The mail worker failed, and will try again'));
      await rest();
    }
  }

  backend.signals.on('mail', wake);
  const running = run();
  return {
    async stop() {
      isStopped = true;
      backend.signals.off('mail', wake);
      endRest();
      await running;
    },
  };
}
