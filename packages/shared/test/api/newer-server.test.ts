import { describe, expect, it } from 'vitest';
import { CALLS, parseReply, withInspection, withRepairs, DEFAULT_SETTINGS } from '../../src';
import { VEHICLE, act, assess, raise, repair } from '../support/receipts';

const pageOf = (...items) => structuredClone({ items, removed: [], cursor: 'c', hasMore: false });
const read = (call: string, ...items) => parseReply(CALLS[call].reply, pageOf(...items))?.items;

const repaired = repair(raise({ positionCode: 'A1-LO', fault: 'cut' }), {
  repair: { outcome: 'replaced', treadMm: 14 },
});
const inspected = withInspection(VEHICLE, assess([{ tags: ['cut', 'regrooved'] }]).inspection);

describe('a reply from a newer server', () => {
  it('loses its unknown fields, and shows an unknown action as a note and an unknown category as other', () => {
    const known = act(raise(), 'note');
    const newer = {
      ...known,
      category: 'brakes',
      cost: 12,
      events: [known.events[0], { ...known.events[1], action: 'quote' }],
    };
    expect(read('defectFeed', newer, repaired)).toEqual([{ ...known, category: 'other' }, repaired]);
  });

  it('keeps a fault of unknown severity or status in view, and its vehicle off the road', () => {
    expect(read('defectFeed', { ...repaired, severity: 'extreme', status: 'deferred' })).toMatchObject([
      { severity: 'critical', status: 'open' },
    ]);
  });

  it('leaves out unknown tags, and keeps the known ones between them', () => {
    const tyres = [{ ...inspected.tyres[0], tags: ['flat spot', 'cut', 'aged', 'chunking', 'regrooved'] }];
    expect(read('vehicleFeed', { ...inspected, tyres })).toEqual([inspected]);
  });

  it('leaves out only the part that an unknown word spoils', () => {
    const newer = JSON.parse(
      JSON.stringify({ ...repaired, waitingFor: 'approval' }).replaceAll('"replaced"', '"retreaded"'),
    );
    const [defect] = read('defectFeed', newer);
    expect(defect).toMatchObject({
      status: 'resolved',
      repairNote: repaired.repairNote,
      repair: null,
      waitingFor: null,
    });
    expect(defect.events).toEqual(repaired.events.map((event) => ({ ...event, repair: undefined })));
  });

  it.each([
    ['defectFeed', repaired],
    [
      'vehicleFeed',
      withRepairs(inspected, [{ ...repaired, resolvedAt: '2030-01-01T00:00:00.000Z' }], DEFAULT_SETTINGS),
    ],
  ])('never loses a record of %s, whichever of its words is new', (call, record) => {
    const text = JSON.stringify(record);
    const words = [...text.matchAll(/(?<=[:[,]")[a-z_ ]+(?="[,}\]])/g)];
    expect(words.length).toBeGreaterThan(5);
    for (const { index } of words) {
      const newer = JSON.parse(`${text.slice(0, index)}new_${text.slice(index)}`);
      expect(read(call, newer), text.slice(index - 20, index + 20)).toMatchObject([{ id: record.id }]);
    }
  });

  it('drops a count under an unknown key', () => {
    const counts = { low: 1, medium: 2, high: 3, critical: 4 };
    const overview = {
      today: '2027-03-12',
      overdue: 0,
      dueThisWeek: 0,
      urgentOpen: 0,
      unresolvedBySeverity: { ...counts, extreme: 5 },
    };
    expect(parseReply(CALLS.overview.reply, overview).unresolvedBySeverity).toEqual(counts);
  });
});

it.each([{ severity: 3 }, { events: null }, { id: undefined }])(
  'a record that is malformed (%j) is not passed over in silence',
  (fields) => {
    expect(read('defectFeed', { ...repaired, category: 'brakes', ...fields })).toBeUndefined();
  },
);
