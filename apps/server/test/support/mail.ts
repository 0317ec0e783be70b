import { onTestFinished } from 'vitest';
import { deliverNext, findDueQueues } from '../../src/mail/delivery';
import { TIMED_MAIL } from '../../src/mail/timed';
import { senderFor } from '../../src/mail/transport';
import { openBackend, type Backend } from '../../src/services/backend';
import { openMailServer } from './smtp';

/** For the test that is running. */
export async function startMailServer(options = {}) {
  const server = await openMailServer(options);
  onTestFinished(server.stop);
  return server;
}

/** What the worker does in one round, without its timer. */
export async function sendDueMail(backend: Backend) {
  for (const job of TIMED_MAIL) await job(backend);
  const send = senderFor(backend);
  for (const queue of await findDueQueues(backend)) while (await deliverNext(backend, send, queue));
}

/** Runs a round in what stands for another process, or this one after a restart. */
export async function sendDueMailAfresh({ options }: Backend) {
  const backend = await openBackend(options);
  try {
    await sendDueMail(backend);
  } finally {
    await backend.close();
  }
}
