import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { MINUTE, startFleet } from './support/fleet';
import { sendDueMail, sendDueMailAfresh, startMailServer } from './support/mail';

async function setUp(options = {}) {
  const mail = await startMailServer();
  const fleet = await startFleet({ ...mail.settings, ...options });
  const { manager, server, clock } = fleet;
  return {
    ...fleet,
    mail,
    add: (frequency, recipients = ['board@example.com']) =>
      manager.api.addEmailSchedule({ body: { id: randomUUID(), name: frequency, frequency, recipients } }),
    /** What two freshly started processes send at that time. */
    async sentAt(time: string) {
      clock.set(time);
      await Promise.all([sendDueMailAfresh(server.backend), sendDueMailAfresh(server.backend)]);
      return mail.inbox
        .splice(0)
        .map(({ subject }) => subject.replace(/:.* (\w+ \d{4})$/, ' $1'))
        .sort();
    },
    async lastResult() {
      await manager.signInAgain();
      return (await manager.api.listEmailSchedules({ query: {} })).items[0].lastResult;
    },
  };
}

describe('an e-mail schedule', () => {
  it('goes once in each of its periods, by the organisation’s clock, across restarts', async () => {
    const { add, sentAt } = await setUp({ timeZone: 'Europe/London', start: '2027-06-26T12:00:00Z' });
    for (const frequency of ['daily', 'weekly', 'monthly']) await add(frequency);

    expect(await sentAt('2027-06-26T12:00:00Z')).toEqual([
      'daily June 2027',
      'monthly May 2027',
      'weekly June 2027',
    ]);
    expect(await sentAt('2027-06-26T22:59:00Z')).toEqual([]);
    expect(await sentAt('2027-06-26T23:00:00Z')).toEqual(['daily June 2027']);
    expect(await sentAt('2027-06-27T23:00:00Z')).toEqual(['daily June 2027', 'weekly June 2027']);
    expect(await sentAt('2027-06-30T22:59:00Z')).toEqual(['daily June 2027']);
    expect(await sentAt('2027-06-30T23:30:00Z')).toEqual(['daily July 2027', 'monthly June 2027']);
    expect(await sentAt('2027-07-01T12:00:00Z')).toEqual([]);
  });

  it('carries the month’s figures, and is not sent again for being edited', async () => {
    const { server, manager, add, schedule, inspect, clock, mail, lastResult } = await setUp();
    await schedule('2027-03-10');
    await schedule('2027-03-30');
    await inspect();
    const added = await add('daily', ['one@example.com', 'two@example.com']);
    await sendDueMail(server.backend);
    await manager.api.updateEmailSchedule({ params: added, body: { ...added, frequency: 'weekly' } });
    await sendDueMail(server.backend);

    expect(mail.inbox).toMatchObject(
      added.recipients.map((address) => ({ to: [address], body: expect.stringContaining('50.0%') })),
    );
    expect(mail.inbox[0].headers).toContain('Content-Type: text/html');
    expect(await lastResult()).toEqual({ at: clock.time(), outcome: 'sent', detail: null });
  });

  it('waits out an outage that runs into the next month, and then sends both reports', async () => {
    const { add, sentAt, mail, lastResult } = await setUp();
    await add('monthly');
    await mail.stop();
    await sentAt('2027-03-31T12:00:00Z');
    await sentAt('2027-04-01T12:00:00Z');
    expect(await lastResult()).toMatchObject({ outcome: 'waiting' });
    await mail.start();
    expect(await sentAt('2027-04-02T12:00:00Z')).toEqual(['monthly February 2027', 'monthly March 2027']);
    expect(await lastResult()).toMatchObject({ outcome: 'sent' });
  });

  it('names the one of three recipients that was refused, shows the next date, and can be sent again', async () => {
    const { server, manager, add, mail, lastResult } = await setUp();
    mail.refusals.set('b@example.com', 550);
    const added = await add('weekly', ['a@example.com', 'Sample Reader <b@example.com>', 'c@example.com']);
    await sendDueMail(server.backend);
    const [listed] = (await manager.api.listEmailSchedules({ query: {} })).items;
    expect(listed).toMatchObject({
      nextOn: '2027-03-15',
      results: [{ outcome: 'sent' }, { recipient: 'b@example.com', outcome: 'failed' }, { outcome: 'sent' }],
      lastResult: { outcome: 'failed', detail: 'The mail server refused b@example.com (code 550)' },
    });

    mail.refusals.clear();
    mail.inbox.length = 0;
    for (let clicks = 0; clicks < 2; clicks += 1) await manager.api.sendEmailSchedule({ params: added });
    await sendDueMail(server.backend);
    expect(mail.inbox.flatMap(({ to }) => to)).toEqual(added.recipients);
    expect(await lastResult()).toMatchObject({ outcome: 'sent' });
  });

  it('sends nothing more to a leaver or to an address that was taken off, even what was waiting', async () => {
    const { server, manager, inspector, add, clock, mail } = await setUp();
    const added = await add('daily', [inspector.email, 'off@example.com', 'on@example.com']);
    await mail.stop();
    await sendDueMail(server.backend);
    await manager.api.updateEmailSchedule({
      params: added,
      body: { recipients: [inspector.email, 'on@example.com'] },
    });
    await manager.api.removeUser({ params: inspector });
    await mail.start();
    clock.advance(MINUTE);
    await sendDueMail(server.backend);
    expect(mail.inbox.flatMap(({ to }) => to)).toEqual(['on@example.com']);
  });

  it('is only saved when no mail server is set', async () => {
    const { server, manager, add, lastResult } = await setUp({ smtpUrl: undefined });
    await add('daily');
    await sendDueMail(server.backend);
    expect(await lastResult()).toMatchObject({ outcome: 'saved' });
    expect(await manager.api.mailStatus()).toEqual({ hasMailServer: false });
  });

  it('sends nothing once it is deleted, even what was waiting', async () => {
    const { server, manager, add, clock, mail } = await setUp();
    const added = await add('daily');
    await mail.stop();
    await sendDueMail(server.backend);
    await manager.api.removeEmailSchedule({ params: added });
    await mail.start();
    clock.advance(MINUTE);
    await sendDueMail(server.backend);
    expect(mail.inbox).toEqual([]);
  });
});
