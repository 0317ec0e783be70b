import { replaceEpoch } from '../db/queries/organisations';
import type { Backend } from './backend';

/** After a restore: makes every phone pull afresh, and send again what the server has lost. */
export const changeEpoch = (backend: Backend): Promise<void> => backend.db.write(replaceEpoch);
