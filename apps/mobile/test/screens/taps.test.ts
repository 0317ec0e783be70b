import {
  addSchedule,
  addVehicle,
  countTaps,
  day,
  fleet,
  launchAs,
  openVehicle,
  pause,
  pressReturn,
  stored,
  tap,
  type,
  words,
} from './support';

describe('with no typing', () => {
  beforeEach(async () => {
    addVehicle();
    await launchAs(fleet.inspector);
  });

  it.each([
    ['a defect', 4, [], { positionCode: null, photoIds: [] }],
    ['a defect on a tyre', 5, ['A2-LI'], { positionCode: 'A2-LI', photoIds: [] }],
    ['a photo of it too', 6, ['A2-LI', 'Take photo'], { positionCode: 'A2-LI', photoIds: { length: 1 } }],
  ])('%s takes %i taps from Today', async (_, expected, extras, fields) => {
    const taps = await countTaps(() => tap('Report defect', 'AB12CDE', 'Bulge', ...extras, 'Send'));

    expect(taps).toBe(expected);
    expect(words()).toContain('Saved');
    expect(stored().defects).toMatchObject([
      { registration: 'AB12CDE', category: 'damage', severity: 'critical', ...fields },
    ]);
    expect(stored().photoIds).toEqual(stored().defects[0].photoIds);
  });

  it('a defect on a given tyre takes 3 taps from Vehicle detail', async () => {
    await openVehicle();
    const taps = await countTaps(() => tap('A2-RO', 'Flat', 'Send'));

    expect(taps).toBe(3);
    expect(stored().defects).toMatchObject([
      { positionCode: 'A2-RO', category: 'pressure', severity: 'critical' },
    ]);
  });
});

it.each([
  ['whole treads, each ended by the return key', '9', pressReturn, 25],
  ['treads with a decimal, after which the focus moves on', '9.5', pause, 15],
])('a healthy 10-tyre vehicle takes at most 25 taps from Today: %s', async (_, tread, moveOn, most) => {
  await addSchedule(addVehicle('AB12CDE', { layoutCode: '2-4-4' }), day());
  await launchAs(fleet.inspector);

  const taps = await countTaps(async () => {
    await tap('AB12CDE');
    await type('120500');
    await pressReturn();
    await tap('Same for all three');
    for (let tyre = 0; tyre < 10; tyre += 1) {
      await type(tread);
      await moveOn();
      await type('810');
      await pressReturn();
    }
    await tap('Submit inspection', 'Done');
  });

  expect(taps).toBeLessThanOrEqual(most);
  const reading = { treadMm: Array(3).fill(Number(tread)), pressureKpa: 810, status: 'ok' };
  expect(stored().inspections).toMatchObject([{ odometerKm: 120500, readings: Array(10).fill(reading) }]);
  expect(stored().schedules).toMatchObject([{ status: 'done' }]);
  expect(words()).toContain('Nothing scheduled');
});
