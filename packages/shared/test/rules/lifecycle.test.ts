import { describe, expect, it } from 'vitest';
import { DEFECT_STATUSES, actionsFor, allPhotoIds, closedAt, derivedId, referenceOf } from '../../src';
import {
  DRIVER,
  FITTER,
  INSPECTOR,
  MANAGER,
  MONDAY,
  NIGHT_FITTER,
  THURSDAY,
  WEDNESDAY,
  act,
  raise,
  repair,
} from '../support/receipts';
import { newId } from '../support/samples';

const IN_STATUS = {
  open: raise(),
  acknowledged: act(raise(), 'acknowledge'),
  resolved: repair(raise()),
  rejected: act(raise(), 'reject'),
};

describe('transitions', () => {
  it.each([
    ['open', { acknowledge: 'acknowledged', reject: 'rejected' }],
    ['acknowledged', { resolve: 'resolved', reject: 'rejected' }],
    ['resolved', { reopen: 'open' }],
    ['rejected', {}],
  ])('leaves %s only by %j, and keeps any other event unapplied', (status, ways) => {
    for (const action of ['acknowledge', 'resolve', 'reopen', 'reject']) {
      const after = act(IN_STATUS[status], action);
      expect([after.status, after.events.at(-1)]).toMatchObject([
        ways[action] ?? status,
        { action, applied: action in ways },
      ]);
    }
  });

  it.each([
    ['inspector', ['amend,note', 'amend,note', 'note', 'note']],
    [
      'maintenance',
      ['acknowledge,assign,wait,amend,note', 'resolve,assign,wait,amend,note', 'reopen,note', 'note'],
    ],
    ['manager', ['reject,assign,wait,amend,note', 'reject,assign,wait,amend,note', 'note', 'note']],
  ])('offers the %s only their own actions', (role, offered) => {
    expect(
      DEFECT_STATUSES.map((status) => actionsFor({ id: newId(), role }, IN_STATUS[status]).join()),
    ).toEqual(offered);
  });

  it('offers no correction of a critical defect to someone who could only raise it', () => {
    const critical = raise({ severity: 'critical' });
    expect([DRIVER, INSPECTOR].map((user) => actionsFor(user, critical))).toEqual([
      ['note'],
      ['amend', 'note'],
    ]);
  });

  it('has exactly three events after a repair', () => {
    expect(IN_STATUS.resolved).toMatchObject({
      events: [{ action: 'raise', at: MONDAY }, { action: 'acknowledge' }, { action: 'resolve' }],
      resolvedBy: FITTER.id,
      resolvedAt: WEDNESDAY,
      repairNote: 'Tyre replaced',
    });
  });

  it('clears the repair on a reopen, and keeps every photo and note', () => {
    const photoIds = [newId(), newId(), newId()];
    const reopened = act(
      repair(raise({ photoIds: photoIds.slice(0, 2) }), { photoIds: photoIds.slice(2) }),
      'reopen',
    );
    expect(reopened).toMatchObject({ revision: 1, resolvedBy: null, resolvedAt: null, repairNote: null });
    expect([allPhotoIds(reopened), reopened.events[2].note]).toEqual([photoIds, 'Tyre replaced']);
  });

  it('knows when a defect closed', () => {
    expect(Object.values(IN_STATUS).map(closedAt)).toEqual([null, null, WEDNESDAY, WEDNESDAY]);
    expect(closedAt(act(IN_STATUS.rejected, 'reject', { at: THURSDAY }))).toBe(WEDNESDAY);
  });
});

describe('two people on one defect', () => {
  const again = act(act(IN_STATUS.resolved, 'reopen'), 'acknowledge');

  it.each(['resolve', 'reject'])(
    'keeps a %s from before a reopen, with its note and photo, unapplied',
    (action) => {
      const sent = { revision: 0, note: 'From yesterday', photoIds: [newId()] };
      const after = act(again, action, { ...sent, seen: IN_STATUS.acknowledged, by: NIGHT_FITTER });
      expect({ ...after, events: again.events }).toEqual(again);
      expect(after.events.at(-1)).toMatchObject({ ...sent, applied: false });
    },
  );

  it('always applies a note, which changes nothing else', () => {
    for (const defect of Object.values(IN_STATUS)) {
      const after = act(defect, 'note', { revision: 9 });
      expect([after.events.at(-1).applied, { ...after, events: defect.events }]).toEqual([true, defect]);
    }
  });

  it('ignores an event that it already holds', () => {
    const id = newId();
    const reopened = act(act(IN_STATUS.acknowledged, 'resolve', { id }), 'reopen');
    expect(act(reopened, 'resolve', { id })).toBe(reopened);
  });
});

describe('who has it', () => {
  it('is whoever acknowledges it, with no extra event, unless it was given to someone', () => {
    expect(IN_STATUS.acknowledged).toMatchObject({
      assigneeId: FITTER.id,
      assigneeName: FITTER.name,
      events: { length: 2 },
    });
    const given = act(raise(), 'assign', { by: MANAGER, assigneeId: NIGHT_FITTER.id });
    expect(given).toMatchObject({ status: 'open', assigneeName: NIGHT_FITTER.name });
    expect(act(given, 'acknowledge').assigneeId).toBe(NIGHT_FITTER.id);
    expect(act(given, 'assign', { assigneeId: null })).toMatchObject({
      assigneeId: null,
      assigneeName: null,
    });
  });

  it('stays through a reopen, unless they have left', () => {
    expect(act(IN_STATUS.resolved, 'reopen').assigneeId).toBe(FITTER.id);
    expect(act({ ...IN_STATUS.resolved, assigneeId: newId() }, 'reopen').assigneeId).toBeNull();
  });

  it('waits until the wait is cleared or the defect closes, and never on a closed one', () => {
    const waiting = act(IN_STATUS.acknowledged, 'wait', { waitingFor: 'parts' });
    expect(waiting).toMatchObject({ status: 'acknowledged', waitingFor: 'parts', revision: 0 });
    for (const action of ['wait', 'resolve', 'reject']) expect(act(waiting, action).waitingFor).toBeNull();
    expect(act(IN_STATUS.resolved, 'wait', { waitingFor: 'parts' }).waitingFor).toBeNull();
  });
});

describe('ids', () => {
  it('derives the same id on every phone and server', () => {
    // Worked out with Python's uuid.uuid5.
    expect(derivedId('11111111-1111-4111-8111-111111111111', 'A1-LO')).toBe(
      '025ce448-7233-5798-b03c-3c7ecff974b3',
    );
  });

  it('makes a reference from the id alone, with no letter that is easily mistaken', () => {
    expect(
      ['00000000', 'ffffffff'].map((start) => referenceOf(`${start}-0000-4000-8000-000000000000`)),
    ).toEqual(['000-000', 'ZZZ-ZZZ']);
    const references = Array.from({ length: 1000 }, (_, index) => referenceOf(derivedId(String(index))));
    expect(new Set(references).size).toBe(1000);
    for (const reference of references)
      expect(reference).toMatch(/^[0-9A-HJKMNP-TV-Z]{3}-[0-9A-HJKMNP-TV-Z]{3}$/);
  });
});
