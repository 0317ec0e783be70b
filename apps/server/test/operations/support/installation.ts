import { openBackend } from '../../../src/services/backend';
import { createOrganisation } from '../../../src/services/organisations';
import { issueCode } from '../../../src/services/sign-in';
import { freshDatabase } from '../../support/database';
import { atEnd, newFolder } from './command';

/** An empty data folder and database: PostgreSQL when TEST_DATABASE_URL is set. */
export async function newSettings() {
  const { databaseUrl, drop } = await freshDatabase();
  atEnd(drop);
  return { DATA_DIR: newFolder(), DATABASE_URL: databaseUrl };
}

/** A target for the contract's helpers. What an operator would do by command is done in this process. */
export async function targetOf({ DATA_DIR, DATABASE_URL = undefined }, connect) {
  const backend = await openBackend({ dataDir: DATA_DIR, databaseUrl: DATABASE_URL });
  atEnd(() => backend.close());
  return {
    connect,
    createOrganisation: (options) => createOrganisation(backend, options),
    codeFor: (email) => issueCode(backend, email),
  };
}
