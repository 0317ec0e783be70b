import { writeFile } from 'node:fs/promises';
import { refusal, t } from '@fleet-tyres/shared';
import pLimit from 'p-limit';
import { hasOrganisations } from '../db/queries/organisations';
import { withPartFile } from '../photos/files';
import type { Backend } from './backend';
import { OK } from './change';

/** As much as a large photo. Writing it also finds a quota or a read-only disk, which free space does not show. */
const TRIAL = Buffer.alloc(512 * 1024, 1);
/** Anyone can ask, so the trials take turns. */
const inTurn = pLimit(1);

/** Whether a report could be stored now. */
export async function checkHealth({ db, paths }: Backend): Promise<typeof OK> {
  try {
    await inTurn(() => withPartFile(paths.photos, (path) => writeFile(path, TRIAL)));
  } catch (error) {
    const { code = '' } = error as NodeJS.ErrnoException;
    const isFull = code === 'ENOSPC' || code === 'EDQUOT';
    throw refusal('unavailable', isFull ? t('server.diskFull') : t('server.diskFailed', { code }));
  }
  await db.lookUp(hasOrganisations).catch(() => {
    throw refusal('unavailable', t('server.databaseFailed'));
  });
  return OK;
}
