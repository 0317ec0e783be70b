import type { AddressInfo } from 'node:net';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';
import { deliverNext, findDueQueues } from '../../src/mail/delivery';
import { TIMED_MAIL } from '../../src/mail/timed';
import { senderFor } from '../../src/mail/transport';
import { openBackend, type Backend } from '../../src/services/backend';

export interface ReceivedMail {
  to: string[];
  headers: string;
  subject: string;
  body: string;
}

export function readMail(raw: string, to: string[] = []): ReceivedMail {
  const split = raw.indexOf('\r\n\r\n');
  const headers = raw.slice(0, split).replace(/\r\n\s+/g, ' ');
  let body = raw.slice(split + 4);
  if (/quoted-printable/.test(headers)) {
    const escaped = body.replaceAll('=\r\n', '').replaceAll('%', '%25');
    body = decodeURIComponent(escaped.replace(/=([\dA-F]{2})/g, '%$1'));
  }
  return { to, headers, subject: /^Subject: (.*)$/m.exec(headers)?.[1] ?? '', body };
}

/** A real SMTP server on loopback. It can be taken down, and can refuse, hang on or cut off chosen recipients. */
export async function startMailServer(options = {}) {
  const inbox: ReceivedMail[] = [];
  const refusals = new Map<string, number>();
  const mishaps = new Map<string, 'hang' | 'drop'>();
  const tried: string[] = [];
  const sockets = new Map();
  let smtp: SMTPServer | undefined;
  let port = 0;

  async function start() {
    const server = new SMTPServer({
      authOptional: true,
      disabledCommands: ['STARTTLS'],
      disableReverseLookup: true,
      closeTimeout: 100,
      onRcptTo({ address }, _session, done) {
        tried.push(address);
        const responseCode = refusals.get(address);
        done(responseCode ? Object.assign(new Error(`<${address}> refused`), { responseCode }) : null);
      },
      async onData(stream, { envelope, remotePort }, done) {
        // A sender that is stopped in mid-message breaks the stream, and has sent nothing.
        const chunks = await stream.toArray().catch(() => null);
        if (!chunks) return;
        const raw = Buffer.concat(chunks).toString();
        const to = envelope.rcptTo.map(({ address }) => address);
        if (mishaps.get(to[0]) === 'hang') return;
        inbox.push(readMail(raw, to));
        if (mishaps.get(to[0]) === 'drop') sockets.get(remotePort).destroy();
        else done();
      },
      ...options,
    });
    server.on('error', () => undefined);
    server.server.on('connection', (socket) => sockets.set(socket.remotePort, socket));
    await new Promise<void>((listening) => server.listen(port, '127.0.0.1', listening));
    port = (server.server.address() as AddressInfo).port;
    smtp = server;
  }

  async function stop() {
    await new Promise<void>((closed) => (smtp ? smtp.close(closed) : closed()));
    smtp = undefined;
  }

  await start();
  onTestFinished(stop);
  const settings = { smtpUrl: `smtp://127.0.0.1:${port}`, mailFrom: 'Tyres <tyres@example.com>' };
  return { inbox, refusals, mishaps, tried, start, stop, settings };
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
