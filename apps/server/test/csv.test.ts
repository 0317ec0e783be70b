import { parse } from 'csv-parse/sync';
import { describe, expect, it } from 'vitest';
import { MINUTE, startFleet } from './support/fleet';

async function rowsOf(person, query = '') {
  const bytes = Buffer.from(await (await person.send(`/defects/export.csv${query}`)).arrayBuffer());
  return parse<Record<string, string>>(bytes, { bom: true, columns: true });
}

describe('the CSV file', () => {
  it('is marked as UTF-8, with Windows line ends and times in the organisation’s zone', async () => {
    const { manager, raise, resolve, clock } = await startFleet({ start: '2027-06-30T23:30:00Z' });
    const { id, reference } = await raise({ positionCode: 'A2-LI', description: 'Größe “XL”' });
    clock.advance(15 * MINUTE);
    await resolve(id);

    const reply = await manager.send('/defects/export.csv');
    expect(reply.headers.get('content-disposition')).toBe('attachment; filename="defects.csv"');
    expect(Buffer.from(await reply.arrayBuffer()).toString()).toBe(
      '\uFEFFReference,Registration,Tyre,Category,Severity,Status,Description,Times seen,Photos,' +
        'Raised by,Raised at,Resolved by,Resolved at,Repair note,Fleet number,Depot,Assigned to,Waiting,Repair,' +
        'Tread taken off (mm),Tread now (mm),Pressure now (kPa),Date code,Rejection reason,Duplicate of\r\n' +
        `${reference},AB12CDE,A2-LI,Damage,Low,Resolved,Größe “XL”,1,0,` +
        'Sample Inspector,2027-07-01 00:30:00,Sample Fitter,2027-07-01 00:45:00,Tyre replaced,' +
        ',Main depot,Sample Fitter,,,,,,,,\r\n',
    );
  });

  it('gives the holder, the wait, the repair and why a defect was rejected', async () => {
    const { manager, fitter, raise, act } = await startFleet();
    const [flat, cut, twin] = [
      await raise({ severity: 'critical', fault: 'flat' }),
      await raise({ severity: 'high' }),
      await raise({ fault: 'cut' }),
    ];
    const repair = {
      outcome: 'replaced',
      removedTreadMm: 8,
      treadMm: 14,
      pressureKpa: 800,
      dateCode: '0326',
    };
    await act(fitter, flat.id, 'acknowledge');
    await act(fitter, flat.id, 'resolve', { note: 'New tyre', repair });
    await act(fitter, cut.id, 'wait', { waitingFor: 'parts' });
    await act(manager, twin.id, 'reject', { note: 'Same cut', duplicateOf: cut.id });
    expect(await rowsOf(manager, '?from=2027-03-10&to=2027-03-10')).toMatchObject([
      {
        Description: 'Flat',
        'Assigned to': 'Sample Fitter',
        Repair: 'Tyre replaced',
        'Tread taken off (mm)': '8',
        'Tread now (mm)': '14',
        'Date code': '0326',
      },
      { Description: 'Cut', Waiting: 'Waiting for parts', Depot: 'Main depot' },
      { 'Rejection reason': 'Same cut', 'Duplicate of': cut.reference },
    ]);
    expect(await rowsOf(manager, '?from=2027-03-11')).toEqual([]);
  });

  it('keeps quotes, commas and line breaks in their cell, and a formula as text', async () => {
    const { manager, raise, clock } = await startFleet();
    const plain = ['Cut, "deep"', 'Two\nlines', 'Two\r\nlines', 'Left;=1+1'];
    const formulas = ['=1+1', '+44 20', '-3 mm', '@SUM(A1)', '＝1+1'];
    for (const description of [...plain, ...formulas]) {
      await raise({ description });
      clock.advance(1000);
    }
    const descriptions = (await rowsOf(manager)).map((row) => row.Description);
    expect(descriptions).toEqual([...plain, ...formulas.map((text) => `'${text}`)]);
  });

  it('holds a long queue once and in order, under the same filters and roles as the list', async () => {
    const { manager, inspector, fitter, raise, resolve } = await startFleet();
    const severities = ['low', 'medium', 'high', 'critical'];
    const raised = await Promise.all(
      Array.from({ length: 300 }, (_, index) => raise({ severity: severities[index % 4] }, fitter)),
    );
    await resolve(raised[3].id);

    const { items } = await manager.api.searchDefects({ query: {} });
    expect((await rowsOf(manager)).map((row) => row.Reference)).toEqual(
      items.map(({ reference }) => reference),
    );
    expect(await rowsOf(manager, '?severity=Critical,%20high&status=open')).toHaveLength(149);
    expect(await rowsOf(inspector)).toHaveLength(299);
    expect((await manager.send('/defects/export.csv?status=lost')).status).toBe(422);
  });
});
