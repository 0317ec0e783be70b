import { queueMail } from '../db/queries/mail';
import type { UserRow } from '../db/queries/users';
import { OK, writeAs, type Caller, type Change } from './change';
import { requireMember } from './members';
import { notFound } from './refusals';
import { countAttempt, tooMany, waitFor, type Counter } from './sign-in-limits';

/** Mails the person the app's link and a code. The code is made as the mail is written, so no reply holds it. */
export const invite = (change: Change, { id, email }: Pick<UserRow, 'id' | 'email'>): Promise<void> =>
  queueMail(change.db, change, { kind: 'invitation', userId: id }, email ? [email] : []);

export const inviteAgain = (caller: Caller, id: string): Promise<typeof OK> =>
  writeAs(caller, async (change) => {
    const { db, at } = change;
    const person = await requireMember(change, id);
    if (!person.email) throw notFound();
    const counters: Counter[] = [{ limit: 'invitationsToAddress', subject: person.email }];
    const waitMs = await waitFor(db, counters, Date.parse(at));
    if (waitMs > 0) throw tooMany('Invitations', waitMs);
    await countAttempt(db, counters, Date.parse(at));
    await invite(change, person);
    return OK;
  });
