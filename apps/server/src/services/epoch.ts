import { existsSync } from 'node:fs';
import { queueMail } from '../db/queries/mail';
import { replaceEpoch } from '../db/queries/organisations';
import { awaitAgain, everyManager, everyPhoto, forgetSignIns } from '../db/queries/recovery';
import { photoFile } from '../photos/files';
import { timeOf, type Backend } from './backend';

/** Makes every phone pull afresh, and send again what the server has lost. */
export const changeEpoch = (backend: Backend): Promise<void> => backend.db.write(replaceEpoch);

/**
 * A backup may hold sessions and people that have since been ended or removed, so everyone is signed out
 * and managers are asked to check. Returns the keys of the photos that have no file.
 */
export async function recoverFromRestore(backend: Backend): Promise<string[]> {
  const missing = new Map<string, string>();
  for await (const { id, remoteKey } of everyPhoto(backend.db)) {
    if (!existsSync(photoFile(backend.paths.photos, remoteKey, 'full'))) missing.set(id, remoteKey);
  }
  await changeEpoch(backend);
  await backend.db.write(async (db) => {
    await forgetSignIns(db);
    await awaitAgain(db, new Set(missing.keys()));
    const at = timeOf(backend.now());
    for (const { orgId, email } of await everyManager(db)) {
      if (email) await queueMail(db, { orgId, at }, { kind: 'restored' }, [email]);
    }
  });
  return [...missing.values()];
}
