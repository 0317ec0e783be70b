/** What an inspector measured reaches the workshop, whatever they do next. */
import { positionsFor } from '@fleet-tyres/shared';
import { phone } from '../support/phone';
import {
  addDefect,
  addInspection,
  addSchedule,
  addVehicle,
  alerts,
  asUser,
  card,
  control,
  controls,
  day,
  enterTreads,
  fact,
  field,
  fill,
  fleet,
  kill,
  launch,
  launchAs,
  nextPull,
  page,
  passTyres,
  startInspection,
  stored,
  tap,
  wait,
  words,
} from './support';

let vehicle;
beforeEach(() => {
  vehicle = addVehicle('AB12CDE', { layoutCode: '2-2' });
});

async function start() {
  await launchAs(fleet.inspector);
  await startInspection();
}

it('raises a defect for one tread on a tyre that is not accessible, and keeps a slow location', async () => {
  phone.location.delayMs = 12_000;
  await start();
  await fill('Outer (mm)', '0.8');
  await tap('Next', 'Not accessible', 'Next');
  await wait(12_000);
  await passTyres(3);
  await tap('Submit inspection');

  expect(stored().defects).toMatchObject([{ severity: 'high', category: 'tread' }]);
  expect(fact('Location')).toBe('52.48620, -1.89040 (±8 m)');
});

it('shows the last reading and open defects, and asks about 12 after 1.9', async () => {
  const tyres = { 'A1-LO': { treadMm: [1.9, 1.9, 1.9] } };
  await addInspection(vehicle, { finishedAt: `${day(-7)}T10:00:00Z`, tyres });
  await addDefect(vehicle, { positionCode: 'A1-LO' });
  await start();
  expect(page()).toContain(
    'Last read 10 Mar 2027: 1.9/1.9/1.9 mm, 800 kPa | Medium defect open: Leaking valve',
  );

  await enterTreads('12', '1.9', '1.9');
  await tap('Next');
  expect(controls()).toEqual(['Close', '1.2 mm', 'New tyre', 'Correct it']);
  await tap('1.2 mm');
  expect(field('Inner (mm)')).toHaveDisplayValue('1.2');
  expect(page()).toContain('A1-LO | Fail');

  await tap('Next');
  await enterTreads('16');
  await tap('Next', 'New tyre', 'Next');
  expect(page()).toContain('· 3 of 4');
});

it('counts a bulge as unreported after a valve cap was sent, and reports it on leaving', async () => {
  await start();
  await tap('Missing valve cap', 'Defect', 'Send', 'Bulge');
  expect(control('Defect')).not.toBeChecked();
  await tap('Back');
  expect(alerts()).toEqual(['1 failed reading is not reported yet']);
  expect(controls()).toEqual(['Close', 'Report it now', 'Keep as draft', 'Discard', 'Keep editing']);

  await tap('Report it now');
  expect(stored().defects).toContainEqual(
    expect.objectContaining({ severity: 'critical', description: 'Bulge.' }),
  );

  await tap('Resume inspection');
  await passTyres(4);
  await tap('Submit inspection');
  expect(stored().defects).toHaveLength(2);
});

it('leads with "Bulge" where a valve cap was sent from that tyre, or a scuff was open on it', async () => {
  await addDefect(vehicle, {
    positionCode: 'A2-LO',
    category: 'damage',
    severity: 'low',
    description: 'Scuff',
  });
  await start();
  await tap('Missing valve cap', 'Defect', 'Send', 'Bulge');
  await passTyres(1);
  await tap('Bulge');
  await passTyres(3);
  await tap('Submit inspection');

  await launchAs(fleet.fitter);
  expect(
    words()
      .filter((text) => /Scuff|valve cap/.test(text))
      .sort(),
  ).toEqual(['Bulge. Missing valve cap', 'Bulge. Scuff']);
  expect(stored().defects).toMatchObject([{ severity: 'critical' }, { severity: 'critical' }]);
});

it('never calls a tyre OK while it has a critical defect open, however well it reads', async () => {
  await addDefect(vehicle, { positionCode: 'A1-LO', severity: 'critical' });
  await start();
  await enterTreads('8');
  expect(page()).toContain('A1-LO | Critical defect');

  await tap('Next', 'Go to a tyre');
  expect(controls()).toContain('A1-LO, Axle 1, left, Critical defect, has an open defect');
});

it('shows an old draft’s age, and leaves red a tyre that a colleague has failed since', async () => {
  await start();
  await passTyres(3);
  await kill();
  jest.setSystemTime(new Date(`${day(5)}T10:00:00Z`));
  await addInspection(vehicle, {
    by: fleet.manager,
    finishedAt: `${day(4)}T10:00:00Z`,
    tyres: { 'A1-LO': { treadMm: [1, 1, 1] } },
  });
  await launch();
  expect(page()).toMatch(/Started [45] d ago/);

  await passTyres(1);
  await tap('Submit inspection', 'Done', 'Vehicles');
  expect(card('AB12CDE')).toContain('Fail');
  expect(stored().vehicles[0].tyres).toContainEqual(
    expect.objectContaining({ positionCode: 'A1-LO', status: 'fail' }),
  );
});

it('takes a layout and targets that are corrected under it, and says so', async () => {
  await start();
  await enterTreads('8');
  await fill('Pressure (kPa)', '450');
  const body = {
    layoutCode: '2-4',
    positions: positionsFor('2-4', () => 450),
    updatedAt: new Date().toISOString(),
    baseUpdatedAt: vehicle.updatedAt,
  };
  await asUser(fleet.manager).updateVehicle({ params: { id: vehicle.id }, body });
  await nextPull();

  expect(alerts()).toEqual([expect.stringContaining('changed this vehicle’s axle layout')]);
  expect(page()).toContain('A1-LO | OK | Axle 1, left · 1 of 6');
});

it('says that nothing was measured when no tyre is accessible, and leaves the schedule open', async () => {
  await addSchedule(vehicle, day());
  await start();
  for (const next of ['Next', 'Next', 'Next', 'Finish']) await tap('Not accessible', next);
  expect(alerts()).toEqual(['Nothing was measured, so this vehicle still counts as not inspected.']);

  await tap('Submit inspection');
  expect(words()).toContain('Nothing measured');
  expect(stored()).toMatchObject({ inspections: [{ worstStatus: null }], schedules: [{ status: 'open' }] });
});
