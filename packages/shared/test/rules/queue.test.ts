import { expect, it } from 'vitest';
import { byQueueOrder, canSeeDefect, countBySeverity, groundsVehicle, possibleDuplicates } from '../../src';
import { MONDAY, RECEIPT, TUESDAY, act, assess, raise, repair } from '../support/receipts';
import { newId, tread } from '../support/samples';

it('orders the queue by severity, and then oldest first', () => {
  const queue = [
    ['critical', TUESDAY],
    ['high', MONDAY],
    ['high', TUESDAY],
    ['medium', MONDAY],
    ['low', MONDAY],
  ].map(([severity, raisedAt]) => raise({ severity, raisedAt }));
  expect([...queue].reverse().sort(byQueueOrder)).toEqual(queue);
  expect(countBySeverity(queue)).toEqual({ critical: 1, high: 2, medium: 1, low: 1 });
});

it('grounds a vehicle only while a critical defect is unresolved', () => {
  const critical = raise({ severity: 'critical' });
  const defects = [
    critical,
    act(critical, 'acknowledge'),
    repair(critical),
    act(critical, 'reject'),
    raise({ severity: 'high' }),
  ];
  expect(defects.map(groundsVehicle)).toEqual([true, true, false, false, false]);
});

it('marks every unresolved report of one fault as a possible duplicate', () => {
  const same = [raise(), act(raise(), 'acknowledge'), raise({ severity: 'low' })];
  const others = [
    repair(raise()),
    raise({ category: 'valve' }),
    raise({ positionCode: 'A1-RO' }),
    { ...raise(), vehicleId: newId() },
  ];
  expect(possibleDuplicates([...others, ...same])).toEqual(new Set(same.map(({ id }) => id)));
});

it('shows a closed defect to the inspectors who raised it or found it again, and to other roles', () => {
  const finder = { id: newId(), name: 'Sample Finder' };
  const open = assess([tread(1)], { defects: [raise()], author: finder }).findings[0].defect;
  const users = [RECEIPT.author, finder, { id: newId() }].map(({ id }) => ({ id, role: 'inspector' }));
  users.push({ id: newId(), role: 'maintenance' });
  expect(users.map((user) => canSeeDefect(user, open))).toEqual([true, true, true, true]);
  expect(users.map((user) => canSeeDefect(user, repair(open)))).toEqual([true, true, false, true]);
});
