import { once } from 'node:events';
import { Socket, createServer } from 'node:net';
import { TLSSocket } from 'node:tls';
import pg from 'pg';
import { expect, it, onTestFinished, vi } from 'vitest';
import { connectionSettings } from '../src/db/postgres-tls';
import { newCertificate } from './operations/support/certificate';

// Only the decision is asked for: nothing connects to these, or looks them up.
it.each([
  ['db.example.com/fleet', true],
  ['192.0.2.7/fleet', true],
  ['localhost:secret@127.0.0.1.example.com/fleet', true],
  ['localhost/fleet?host=db.example.com', true],
  ['db.example.com/fleet?sslmode=disable', false],
  ['LOCALHOST/fleet', false],
  ['[::1]/fleet', false],
  ['/fleet?host=/run/postgresql', false],
  ['localhost/fleet?sslmode=verify-full', true],
])('for postgres://%s, TLS is %s', (address, isWanted) => {
  vi.stubEnv('PGSSLMODE', '');
  expect(Boolean(new pg.Client(connectionSettings(`postgres://${address}`)).ssl)).toBe(isWanted);
});

it('tells another host nothing unless it has a trusted certificate for its name', async () => {
  const { cert, key, files } = await newCertificate();
  let offersTls = false;
  const heard = [];
  const database = createServer((socket) =>
    socket
      .on('error', () => undefined)
      .once('data', () => {
        socket.write(offersTls ? 'S' : 'N');
        const line = offersTls ? new TLSSocket(socket, { isServer: true, cert, key }) : socket;
        line.on('error', () => undefined).on('data', (data) => heard.push(String(data)));
      }),
  );
  await once(database.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void database.close());

  /** Whatever host the driver asks for, this goes to the server above. */
  class LocalSocket extends Socket {
    connect() {
      return super.connect(database.address().port, '127.0.0.1');
    }
  }
  function connect(query = '') {
    const settings = connectionSettings(`postgres://fleet:secret@db.invalid/fleet${query}`);
    return new pg.Client({ ...settings, stream: new LocalSocket() }).on('error', () => undefined).connect();
  }

  await expect(connect()).rejects.toThrow(/does not support SSL/);
  offersTls = true;
  await expect(connect()).rejects.toThrow(/self.signed/);
  await expect(connect(`?sslrootcert=${files.TLS_CERT}`)).rejects.toThrow(/does not match/);
  expect(heard.join()).not.toContain('fleet');
});
