import { createTransport } from 'nodemailer';
import type { QueuedMail } from '../db/queries/mail';
import { isLoopback } from '../loopback';
import type { Backend } from '../services/backend';
import type { Content } from './letters/content';
import { saveMail } from './saved';

const DEFAULT_SENDER = 'Fleet Tyres <fleet-tyres@localhost>';

export interface Delivery {
  /** "saved" is written to the data folder, "waiting" will be tried again, and "failed" was refused for good. */
  outcome: 'sent' | 'saved' | 'waiting' | 'failed';
  /** The mail server's code, when it said no. */
  replyCode?: number;
  error?: unknown;
}

export type Send = (mail: QueuedMail, content: Content) => Promise<Delivery>;

interface SmtpFailure {
  command?: string;
  responseCode?: number;
}

/** Mail that leaves this machine needs TLS and a trusted certificate. */
export function protectionFor(smtpUrl: string): {
  requireTLS: boolean;
  tls: { rejectUnauthorized: boolean };
} {
  const isLocal = isLoopback(new URL(smtpUrl).hostname);
  return { requireTLS: !isLocal, tls: { rejectUnauthorized: !isLocal } };
}

/** A 5xx at any other step, such as a wrong password, is the operator's to fix, and the mail waits for that. */
const isFinal = ({ command, responseCode = 0 }: SmtpFailure): boolean =>
  responseCode >= 500 && responseCode !== 530 && (command === 'RCPT TO' || command === 'DATA');

/** Every try of one mail has the same Message-ID, so that a mailbox can drop a repeat. */
function messageOf({ options, now }: Backend, mail: QueuedMail, content: Content) {
  const from = options.mailFrom ?? DEFAULT_SENDER;
  const domain = from.slice(from.lastIndexOf('@') + 1).replace('>', '');
  const messageId = `<${mail.id}@${domain}>`;
  const headers = { 'Auto-Submitted': 'auto-generated' };
  return { ...content, from, to: mail.recipient, messageId, headers, date: new Date(now()) };
}

function toMailServer(backend: Backend, url: string): Send {
  const timeouts = { connectionTimeout: 10_000, greetingTimeout: 10_000, socketTimeout: 60_000 };
  const smtp = createTransport({ url, ...timeouts, ...protectionFor(url) });
  return async (mail, content) => {
    try {
      await smtp.sendMail(messageOf(backend, mail, content));
      return { outcome: 'sent' };
    } catch (error) {
      const failure = error as SmtpFailure;
      return { outcome: isFinal(failure) ? 'failed' : 'waiting', replyCode: failure.responseCode, error };
    }
  };
}

function toFolder(backend: Backend): Send {
  const writer = createTransport({ streamTransport: true, buffer: true, newline: 'windows' });
  return async (mail, content) => {
    const { message } = await writer.sendMail(messageOf(backend, mail, content));
    await saveMail(backend, mail.id, message as Buffer);
    return { outcome: 'saved' };
  };
}

export const senderFor = (backend: Backend): Send =>
  backend.options.smtpUrl ? toMailServer(backend, backend.options.smtpUrl) : toFolder(backend);
