/** The messages that are written to the data folder when no mail server is set. */
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { DAY_MS } from '@fleet-tyres/shared';
import PostalMime from 'postal-mime';
import { entriesOf, ifPresent, removeFilesOlderThan } from '../disk';
import { timeOf, type Backend } from '../services/backend';

const KEPT_MS = 7 * DAY_MS;

export async function saveMail({ paths, now }: Backend, id: string, message: Buffer): Promise<void> {
  await mkdir(paths.mail, { recursive: true, mode: 0o700 });
  // Written under another name first, so that whoever watches the folder never reads half a message.
  const part = join(paths.mail, `.${id}.part`);
  await writeFile(part, message, { mode: 0o600, flush: true });
  await rename(part, join(paths.mail, `${timeOf(now()).replaceAll(':', '')}-${id}.eml`));
}

export const removeOldMail = ({ paths }: Backend): Promise<void> => removeFilesOlderThan(paths.mail, KEPT_MS);

/** Deletes each message to one of the addresses, and each whose text `mentions` the person. */
export async function eraseSavedMail(
  { paths }: Backend,
  addresses: readonly string[],
  mentions: (text: string) => boolean,
): Promise<void> {
  for (const name of await entriesOf(paths.mail)) {
    const file = name.endsWith('.eml') && (await ifPresent(readFile(join(paths.mail, name))));
    if (!file) continue;
    const { to = [], text, html } = await PostalMime.parse(file);
    const isTheirs = to.some(({ address }) => address && addresses.includes(address));
    if (isTheirs || mentions(text ?? html ?? '')) await rm(join(paths.mail, name), { force: true });
  }
}
