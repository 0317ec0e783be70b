import { t } from '@fleet-tyres/shared';
import { isLoopback } from '../loopback';
import { dataPaths } from '../services/backend';
import { readSettings, type Environment, type Settings } from '../settings';
import { listen } from './listen';
import { standardOutputLog } from './log';

/** Plain HTTP stays on this machine, unless a proxy has been declared to encrypt it. */
export const mayListen = ({ host, tls, trustProxy }: Settings): boolean =>
  Boolean(tls ?? trustProxy) || isLoopback(host);

export async function serve(environment: Environment): Promise<void> {
  const settings = readSettings(environment);
  if (!mayListen(settings)) throw new Error(t('cli.setting.unencrypted', { host: settings.host }));
  console.log(t('cli.listening', { address: await listen(settings, { log: standardOutputLog() }) }));
  if (!settings.smtpUrl) console.error(t('cli.noMailServer', { folder: dataPaths(settings.dataDir).mail }));
}
