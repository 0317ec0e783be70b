import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { createSecureContext } from 'node:tls';
import { emailSchema, t } from '@fleet-tyres/shared';
import { z } from 'zod';

export interface Settings {
  port: number;
  host: string;
  /** An absolute path. */
  dataDir: string;
  /** Absent for SQLite. */
  databaseUrl?: string;
  /** Absent when mail is written to the data folder. */
  smtpUrl?: string;
  mailFrom: string;
  /** The origin that links in mail lead to, with no closing slash. */
  publicUrl?: string;
  /** The PEM files' contents. */
  tls?: { cert: string; key: string };
  /** The addresses whose X-Forwarded headers are believed. */
  trustProxy: string[] | false;
  rateLimitPerMinute: number;
}

export type Environment = Record<string, string | undefined>;

const PRIVATE_NETWORKS = ['loopback', 'uniquelocal'];

const wholeNumber = (min: number, max: number, error: string) =>
  z.string().regex(/^\d+$/, error).transform(Number).pipe(z.number().min(min, error).max(max, error));

const urlWith = (protocol: RegExp, error: string) => z.url({ protocol, error, abort: true });

const pemFile = z.string().transform((path, context) => {
  try {
    return readFileSync(path, 'utf8');
  } catch {
    context.addIssue(t('cli.setting.unreadable', { path }));
    return '';
  }
});

const proxyAddress = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(PRIVATE_NETWORKS)]);

const proxies = z
  .string()
  .toLowerCase()
  .transform((text) => {
    if (['false', 'no', '0'].includes(text)) return false;
    return ['true', 'yes', '1'].includes(text) ? PRIVATE_NETWORKS : text.split(/[\s,]+/).filter(Boolean);
  })
  .refine(
    (list) => !list || (list.length > 0 && list.every((entry) => proxyAddress.safeParse(entry).success)),
    t('cli.setting.trustProxy'),
  );

const isSender = (from: string): boolean =>
  emailSchema.safeParse(/^[^<>\r\n]*<([^<>]+)>$/.exec(from)?.[1] ?? from).success;

function isKeyPair(cert: string, key: string): boolean {
  try {
    createSecureContext({ cert, key });
    return true;
  } catch {
    return false;
  }
}

const environmentSchema = z
  .object({
    PORT: wholeNumber(0, 65_535, t('cli.setting.port')).default(8080),
    HOST: z
      .string()
      .toLowerCase()
      .pipe(z.union([z.ipv4(), z.ipv6(), z.hostname()], t('cli.setting.host')))
      .default('127.0.0.1'),
    DATA_DIR: z.string().default('data'),
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, t('cli.setting.databaseUrl'))
      .optional(),
    SMTP_URL: urlWith(/^smtps?$/, t('cli.setting.smtpUrl')).optional(),
    MAIL_FROM: z.string().refine(isSender, t('cli.setting.mailFrom')).optional(),
    PUBLIC_URL: urlWith(/^https?$/, t('cli.setting.publicUrl'))
      .refine((url) => new URL(url).pathname === '/', t('cli.setting.publicUrl'))
      .transform((url) => new URL(url).origin)
      .optional(),
    TLS_CERT: pemFile.optional(),
    TLS_KEY: pemFile.optional(),
    TRUST_PROXY: proxies.default(false),
    RATE_LIMIT_PER_MINUTE: wholeNumber(1, Number.MAX_SAFE_INTEGER, t('cli.setting.rateLimit')).default(3000),
  })
  .superRefine((values, context) => {
    const pairs = [
      ['TLS_KEY', 'TLS_CERT'],
      ['TLS_CERT', 'TLS_KEY'],
      ['MAIL_FROM', 'SMTP_URL'],
    ] as const;
    for (const [name, other] of pairs) {
      if (values[other] === undefined || values[name] !== undefined) continue;
      context.addIssue({ code: 'custom', path: [name], message: t('cli.setting.neededWith', { other }) });
    }
    const { TLS_CERT: cert, TLS_KEY: key } = values;
    if (cert !== undefined && key !== undefined && !(cert && key && isKeyPair(cert, key))) {
      context.addIssue({ code: 'custom', path: ['TLS_KEY'], message: t('cli.setting.keyMismatch') });
    }
  });

/** A blank value counts as unset. The error names each wrong setting, and never shows a URL's password. */
export function readSettings(environment: Environment): Settings {
  const given = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
  const { data, error } = environmentSchema.safeParse(Object.fromEntries(given));
  if (error) {
    throw new Error(error.issues.map(({ path, message }) => `${String(path[0])} ${message}.`).join('\n'));
  }
  return {
    port: data.PORT,
    host: data.HOST,
    dataDir: resolve(data.DATA_DIR),
    databaseUrl: data.DATABASE_URL,
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM ?? 'fleet-tyres@localhost',
    publicUrl: data.PUBLIC_URL,
    tls: data.TLS_CERT && data.TLS_KEY ? { cert: data.TLS_CERT, key: data.TLS_KEY } : undefined,
    trustProxy: data.TRUST_PROXY,
    rateLimitPerMinute: data.RATE_LIMIT_PER_MINUTE,
  };
}
