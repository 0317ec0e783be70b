/** Troubles that must not stop the server for everyone. The tests need Linux's /dev/full, /proc and signals. */
import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { openSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { newId } from '@fleet-tyres/shared/test-samples';
import pg from 'pg';
import sharp from 'sharp';
import { describe, expect, it, vi } from 'vitest';
import { newFleet, statusOf } from '../contract/fleet';
import { PATIENTLY, SLOW, atEnd, launch, startProcess } from './support/command';
import { newSettings, targetOf } from './support/installation';

describe.runIf(process.platform === 'linux')('the server goes on', SLOW, () => {
  it('when the disk under its log is full, and still obeys SIGTERM', async () => {
    const placeholder = createServer().listen(0, '127.0.0.1');
    await once(placeholder, 'listening');
    const { port } = placeholder.address();
    const settings = { ...(await newSettings()), PORT: port };
    await once(placeholder.close(), 'close');

    const server = launch(['serve'], settings, openSync('/dev/full', 'w'));
    await vi.waitFor(() => expect(server.output.stderr).toContain('SMTP_URL is not set'), PATIENTLY);
    for (let count = 0; count < 20; count += 1)
      expect(await (await fetch(`http://127.0.0.1:${port}/health`)).json()).toEqual({ ok: true });
    expect((await server.stop()).status).toBe(0);
  });

  // None of this input reaches the database.
  it.runIf(!process.env.TEST_DATABASE_URL)('through the heaviest input, in under 300 MB', async () => {
    const usual = await newSettings();
    const starve = `${usual.DATA_DIR}-starve`;
    const hook = new URL('support/short-of-memory.js', import.meta.url);
    const settings = { ...usual, STARVE: starve, NODE_OPTIONS: `--max-old-space-size=128 --import=${hook}` };
    const server = await startProcess('serve', settings);
    const { inspector, inspect } = await newFleet(await targetOf(settings, server.connect));
    const megabytes = (name: string) =>
      Number(
        new RegExp(`${name}:\\s+(\\d+)`).exec(readFileSync(`/proc/${server.child.pid}/status`, 'utf8'))[1],
      ) / 1000;
    const upload = (file: Buffer) =>
      inspector.uploadPhoto({ id: newId(), file: new Blob([file]) }).then(
        () => 201,
        ({ problem }) => problem.status,
      );
    const grey = (edge: number, progressive: boolean) =>
      sharp({ create: { width: edge, height: edge, channels: 3, background: 'grey' } })
        .jpeg({ progressive, optimiseCoding: false, chromaSubsampling: edge < 5000 ? '4:4:4' : '4:2:0' })
        .toBuffer();
    const small = await grey(2000, false);
    const largestProgressive = await grey(3600, true);
    const emptySegments = Buffer.alloc(10_000_000, Buffer.from([0xff, 0xdb, 0, 2]));
    expect(await upload(small)).toBe(201);

    writeFileSync(starve, '');
    expect(await upload(largestProgressive)).toBe(500);
    await vi.waitFor(
      () => expect(server.output.stdout).toMatch(/out of memory|insufficient memory/i),
      PATIENTLY,
    );
    rmSync(starve);

    execFileSync('prlimit', [`--pid=${server.child.pid}`, `--data=${1000 * 1024e3}:`]);
    for (const [file, status] of [
      [await grey(7000, true), 413],
      [Buffer.concat([small.subarray(0, 2), emptySegments, small.subarray(2)]), 422],
      [await grey(7000, false), 201],
      [largestProgressive, 201],
    ] as const)
      expect(await Promise.all([file, file, file, file].map(upload))).toEqual(Array(4).fill(status));
    expect(await statusOf(inspect([{ tags: Array(500_000).fill(0) }]))).toBe(422);
    expect(megabytes('VmHWM')).toBeLessThan(300);
  });

  it.runIf(process.env.TEST_DATABASE_URL)(
    'when another on its PostgreSQL is paused in the middle of a write',
    async () => {
      const settings = await newSettings();
      const [paused, other] = await Promise.all([
        startProcess('serve', settings),
        startProcess('serve', settings),
      ]);
      const target = await targetOf(settings, other.connect);
      const [stuck, bystander] = [await newFleet(target), await newFleet(target)];
      const database = new pg.Client(settings.DATABASE_URL);
      await database.connect();
      atEnd(() => database.end());

      // The server is made to wait for the organisation's lock, and is given it once paused.
      await database.query('begin');
      await database.query('select from organisations where id = $1 for update', [stuck.depot.orgId]);
      const interrupted = paused
        .connect(() => stuck.manager.accessToken)
        .addDepot({ body: { name: 'North' } });
      const outcome = interrupted.catch(({ problem }) => problem.status);
      const waiting = 'select from pg_locks where pg_backend_pid() = any(pg_blocking_pids(pid))';
      await vi.waitFor(
        async () => expect((await database.query(waiting)).rowCount).toBeGreaterThan(0),
        PATIENTLY,
      );
      paused.child.kill('SIGSTOP');
      await database.query('commit');

      const delayed = Promise.all(Array.from({ length: 30 }, () => stuck.raise()));
      await stuck.manager.me();
      expect((await Promise.race([delayed, bystander.raise()])).orgId).toBe(bystander.depot.orgId);
      expect(await delayed).toHaveLength(30);

      paused.child.kill('SIGCONT');
      expect(await outcome).toBe(500);
      const { items } = await paused.connect(() => stuck.manager.accessToken).listDepots({ query: {} });
      expect(items.map(({ name }) => name)).toEqual(['Main depot']);
    },
  );
});
