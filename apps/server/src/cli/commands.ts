import { resolve } from 'node:path';
import { emailSchema, nameSchema, t, timeZoneSchema } from '@fleet-tyres/shared';
import { z } from 'zod';
import { version } from '../../package.json';
import { backUp } from '../backup/back-up';
import { restore } from '../backup/restore';
import { recoverFromRestore } from '../services/epoch';
import { createOrganisation } from '../services/organisations';
import { issueCode } from '../services/sign-in';
import { readSettings, type Environment } from '../settings';
import { command } from './command';
import { embeddedDataDir, makePrivate, requireDatabase, withBackend } from './data';
import { demo } from './demo';
import { reasonOf } from './reason';
import { serve } from './serve';

const folderSchema = z
  .string()
  .min(1)
  .transform((path) => resolve(path));

function nameMissing(photos: string[]): void {
  if (photos.length > 0)
    console.log(t('cli.backup.missing', { count: photos.length, names: photos.join('\n') }));
}

const COMMANDS = {
  demo: command({}, demo),
  serve: command({}, serve),

  'create-org': command(
    {
      '--name': nameSchema,
      '--manager-email': emailSchema,
      '--manager-name': nameSchema,
      '--time-zone': timeZoneSchema,
    },
    async (environment, input) => {
      const { '--name': name, '--manager-email': managerEmail } = input;
      const { '--manager-name': managerName, '--time-zone': timeZone } = input;
      await withBackend(readSettings(environment), (backend) =>
        createOrganisation(backend, { name, managerEmail, managerName, timeZone }),
      );
      console.log(t('cli.created', { name, email: managerEmail }));
    },
  ),

  code: command({ EMAIL: emailSchema }, async (environment, { EMAIL: email }) => {
    const settings = requireDatabase(readSettings(environment));
    const code = await withBackend(settings, (backend) => issueCode(backend, email));
    if (!code) throw new Error(t('cli.unknownPerson', { email }));
    console.log(code);
  }),

  backup: command({ DIR: folderSchema }, async (environment, { DIR: folder }) => {
    const dataDir = embeddedDataDir(requireDatabase(readSettings(environment)));
    const { count, missing } = await backUp(dataDir, folder);
    console.log(t('cli.backup.done', { count, folder }));
    nameMissing(missing);
  }),

  restore: command({ DIR: folderSchema }, async (environment, { DIR: folder }) => {
    const settings = readSettings(environment);
    const { dataDir, databaseUrl } = settings;
    makePrivate(dataDir);
    const missing = databaseUrl
      ? await withBackend(settings, ({ db }) => restore(folder, dataDir, db))
      : await restore(folder, dataDir);
    console.log(t(databaseUrl ? 'cli.backup.restoredToPostgres' : 'cli.backup.restored', { dataDir }));
    console.log(t('cli.newEpoch'));
    nameMissing(missing);
  }),

  'new-epoch': command({}, async (environment) => {
    const missing = await withBackend(requireDatabase(readSettings(environment)), recoverFromRestore);
    console.log(t('cli.newEpoch'));
    nameMissing(missing);
  }),
};

type Name = keyof typeof COMMANDS;

const isCommand = (name: string): name is Name => Object.hasOwn(COMMANDS, name);

const usageOf = (name: Name): string => `${name} ${COMMANDS[name].syntax}`.trim();

function help(): string {
  const lines = Object.keys(COMMANDS)
    .filter(isCommand)
    .map((name) => `  ${usageOf(name)}\n      ${t(`cli.summary.${name}`)}`);
  return t('cli.help', { commands: lines.join('\n') });
}

function prepare(name: Name, args: string[]): (environment: Environment) => Promise<void> {
  try {
    return COMMANDS[name].prepare(args);
  } catch (cause) {
    throw new Error(t('cli.usage', { problem: reasonOf(cause), usage: usageOf(name) }), { cause });
  }
}

export async function runCommand(words: string[], environment: Environment): Promise<void> {
  const [name = 'help', ...args] = words;
  if (name === 'help' || words.includes('--help') || words.includes('-h')) console.log(help());
  else if (name === '--version') console.log(version);
  else if (isCommand(name)) await prepare(name, args)(environment);
  else throw new Error(t('cli.unknownCommand', { name }));
}
