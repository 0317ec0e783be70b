/** Answers the stand-in's operations, one at a time, at the time that the test's clock shows. */
import crypto from 'node:crypto';
import { ApiError, derivedId, emailSchema } from '@fleet-tyres/shared';
import { isPlainObject } from 'es-toolkit';
import { runAsWorker } from 'synckit';
import { changeEpoch } from '../../../src/services/epoch';
import { issueCode } from '../../../src/services/sign-in';
import { watchAlerts } from './alerts';
import { fixturesOf } from './fixtures';
import { openServer } from './server';
import { query, readTables, replaceTables } from './sqlite';

let nowMs = Date.now();

// The same ids on every run, so that a seed replays a history exactly.
let idsMade = 0;
crypto.randomUUID = () => derivedId('stand-in', String((idsMade += 1)));

async function openOperations() {
  const server = await openServer(() => nowMs);
  watchAlerts();
  const snapshots = [];
  const snapshot = () => snapshots.push({ tables: readTables(), idsMade }) - 1;
  const blank = snapshot();

  return {
    ...fixturesOf(server),
    start(from) {
      idsMade = snapshots[from ?? blank].idsMade;
      replaceTables(snapshots[from ?? blank].tables);
    },
    call: ({ token, userId }, name, input) =>
      userId ? server.callAs(userId, name, input) : server.callWith(token, name, input),
    codeFor: (email) => issueCode(server.backend, emailSchema.parse(email)),
    sessionFor: server.sessionFor,
    endTokens(kinds, userId) {
      for (const kind of kinds)
        query('delete from tokens where kind = ? and "userId" = coalesce(?, "userId")', kind, userId);
    },
    snapshot,
    async restore(from) {
      const { tables } = snapshots[from];
      const isRestored = ({ userId }) => tables.users.some(({ id }) => id === userId);
      const tokens = query('select * from tokens').filter(isRestored);
      replaceTables(tables);
      await changeEpoch(server.backend);
      replaceTables({ tokens });
    },
  };
}

const opening = openOperations();

// Data crosses as JSON, so that it is made of the test's own arrays and objects.
runAsWorker(async (request: string) => {
  const operations = await opening;
  const [now, operation, args] = JSON.parse(request);
  nowMs = now;
  try {
    const result = await operations[operation](...args);
    const isFile = result instanceof Object && !Array.isArray(result) && !isPlainObject(result);
    return isFile ? { json: '{}', bytes: result } : { json: JSON.stringify({ result }) };
  } catch (error) {
    if (!(error instanceof ApiError)) throw new Error(`The server failed: ${error.stack}`, { cause: error });
    return { json: JSON.stringify({ problem: error.problem, message: error.message }) };
  }
});
