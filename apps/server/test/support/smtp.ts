import type { AddressInfo } from 'node:net';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

export interface ReceivedMail {
  to: string[];
  headers: string;
  subject: string;
  body: string;
}

export async function readMail(raw: string, to: string[] = []): Promise<ReceivedMail> {
  const { subject = '', text, html } = await PostalMime.parse(raw);
  const headers = raw.slice(0, raw.indexOf('\r\n\r\n')).replace(/\r\n\s+/g, ' ');
  return { to, headers, subject, body: text ?? html ?? '' };
}

/** A real SMTP server on loopback. It can be taken down, and can refuse, hang on or cut off chosen recipients. */
export async function openMailServer(options = {}) {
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
        inbox.push(await readMail(raw, to));
        if (mishaps.get(to[0]) === 'drop') sockets.get(remotePort).destroy();
        else done();
      },
      ...options,
    });
    // A sender that is killed resets its connection.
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
  const settings = { smtpUrl: `smtp://127.0.0.1:${port}`, mailFrom: 'Tyres <tyres@example.com>' };
  const environment = { SMTP_URL: settings.smtpUrl, MAIL_FROM: settings.mailFrom };
  return { inbox, refusals, mishaps, tried, start, stop, settings, environment };
}
