import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { atEnd } from './command';

/** A mail server on loopback, and the settings that lead to it. */
export async function startMailServer(options = {}) {
  const received = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    closeTimeout: 100,
    async onData(stream, { envelope }, done) {
      // A sender that is stopped in mid-message breaks the stream, and has sent nothing.
      const body = await text(stream).catch(() => null);
      if (body === null) return;
      received.push({ to: envelope.rcptTo.map(({ address }) => address), body });
      done();
    },
    ...options,
  });
  // A server under test that is killed resets its connection.
  smtp.on('error', () => undefined);
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  atEnd(() => new Promise((resolve) => smtp.close(resolve)));
  const SMTP_URL = `smtp://127.0.0.1:${smtp.server.address().port}`;
  return { received, settings: { SMTP_URL, MAIL_FROM: 'tyres@example.com' } };
}
