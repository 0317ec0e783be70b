import { mkdir, rename, writeFile } from 'node:fs/promises';
import { isIPv4 } from 'node:net';
import { join } from 'node:path';
import { createTransport } from 'nodemailer';
import type { QueuedMail } from '../db/queries/mail';
import { timeOf, type Backend } from '../services/backend';
import type { Content } from './letters/content';

const DEFAULT_SENDER = 'Fleet Tyres <fleet-tyres@localhost>';

export interface Delivery {
  /** Recipients who do not have it yet, and are worth trying again. */
  retry: string[];
  /** The reply code of a refusal for good, of the message or of one of its recipients. */
  refusedWith?: number;
  error?: unknown;
}

export type Send = (mail: QueuedMail, content: Content) => Promise<Delivery>;

interface SmtpFailure {
  command?: string;
  responseCode?: number;
  recipient?: string;
  rejectedErrors?: SmtpFailure[];
}

/** Mail that leaves this machine needs TLS and a trusted certificate. */
export function protectionFor(smtpUrl: string): {
  requireTLS: boolean;
  tls: { rejectUnauthorized: boolean };
} {
  const host = new URL(smtpUrl).hostname.toLowerCase();
  const isLocal = host === 'localhost' || host === '[::1]' || (isIPv4(host) && host.startsWith('127.'));
  return { requireTLS: !isLocal, tls: { rejectUnauthorized: !isLocal } };
}

/** A 5xx at any other step, such as a wrong password, is the operator's to fix, and the mail waits for that. */
const isFinal = ({ command, responseCode = 0 }: SmtpFailure): boolean =>
  responseCode >= 500 && responseCode !== 530 && (command === 'RCPT TO' || command === 'DATA');

const afterRejections = (rejections: SmtpFailure[]): Delivery => ({
  retry: rejections.flatMap((rejection) => (isFinal(rejection) ? [] : (rejection.recipient ?? []))),
  refusedWith: rejections.find(isFinal)?.responseCode,
  error: rejections[0],
});

/** Every try of one mail has the same Message-ID, so that a mailbox can drop a repeat. */
function messageOf({ options, now }: Backend, mail: QueuedMail, content: Content) {
  const from = options.mailFrom ?? DEFAULT_SENDER;
  const domain = from.slice(from.lastIndexOf('@') + 1).replace('>', '');
  const messageId = `<${mail.id}@${domain}>`;
  const headers = { 'Auto-Submitted': 'auto-generated' };
  return { ...content, from, to: mail.recipients, messageId, headers, date: new Date(now()) };
}

function toMailServer(backend: Backend, url: string): Send {
  const timeouts = { connectionTimeout: 10_000, greetingTimeout: 10_000, socketTimeout: 60_000 };
  const smtp = createTransport({ url, ...timeouts, ...protectionFor(url) });
  return async (mail, content) => {
    try {
      const { rejectedErrors } = await smtp.sendMail(messageOf(backend, mail, content));
      return afterRejections(rejectedErrors ?? []);
    } catch (error) {
      const failure = error as SmtpFailure;
      if (failure.rejectedErrors?.length) return afterRejections(failure.rejectedErrors);
      return isFinal(failure)
        ? { retry: [], refusedWith: failure.responseCode, error }
        : { retry: mail.recipients, error };
    }
  };
}

function toFolder(backend: Backend): Send {
  const folder = backend.paths.mail;
  const writer = createTransport({ streamTransport: true, buffer: true, newline: 'windows' });
  return async (mail, content) => {
    const { message } = await writer.sendMail(messageOf(backend, mail, content));
    await mkdir(folder, { recursive: true, mode: 0o700 });
    // Written under another name first, so that whoever watches the folder never reads half a message.
    const part = join(folder, `.${mail.id}.part`);
    await writeFile(part, message, { mode: 0o600, flush: true });
    await rename(part, join(folder, `${timeOf(backend.now()).replaceAll(':', '')}-${mail.id}.eml`));
    return { retry: [] };
  };
}

export const senderFor = (backend: Backend): Send =>
  backend.options.smtpUrl ? toMailServer(backend, backend.options.smtpUrl) : toFolder(backend);
