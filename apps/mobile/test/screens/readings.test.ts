import { focusedLabel } from './support/keyboard';
import {
  addInspection,
  addVehicle,
  alerts,
  changeSettings,
  control,
  controls,
  enterTreads,
  fact,
  field,
  fill,
  fleet,
  headings,
  launchAs,
  openVehicle,
  page,
  passTyres,
  pause,
  pressReturn,
  startInspection,
  stored,
  tap,
  type,
  words,
} from './support';

/** Passes the other tyres, submits, and gives what the server holds for the first. */
async function firstReadingSent() {
  await tap('Next');
  await passTyres(3);
  await tap('Submit inspection');
  return stored().inspections[0].readings.find(({ positionCode }) => positionCode === 'A1-LO');
}

describe('a tyre', () => {
  beforeEach(async () => {
    addVehicle('AB12CDE', { layoutCode: '2-2' });
    await launchAs(fleet.inspector);
    await startInspection();
  });

  it('shows its status and the reason as they are typed', async () => {
    await type('1.5');
    expect(page()).toMatch(/A1-LO \| Fail .* below the 1\.6 mm limit/);
    await enterTreads('1.6', '4', '4');
    expect(page()).toMatch(/A1-LO \| Advisory .* below the 3\.0 mm advisory level/);
    await fill('Inner (mm)', '3');
    expect(page()).toContain('A1-LO | OK');
    await tap('Bulge');
    expect(page()).toContain('A1-LO | Fail');
  });

  it('does not quote treads that have not been typed', async () => {
    await type('1.2');

    expect(page()).toContain('A1-LO | Fail');
    expect(page()).not.toContain('1.2/1.2/1.2');
  });

  it('takes a decimal comma, and moves the focus on by itself', async () => {
    for (const [label, keys] of [
      ['Inner (mm)', '1,9'],
      ['Centre (mm)', '4,5'],
      ['Outer (mm)', '10,0'],
    ]) {
      expect(focusedLabel()).toBe(label);
      await type(keys);
      await pause();
    }
    expect(focusedLabel()).toBe('Pressure (kPa)');

    expect(await firstReadingSent()).toMatchObject({
      treadMm: [1.9, 4.5, 10],
      pressureKpa: null,
      status: 'advisory',
    });
  });

  it.each([
    ['1.55', 'Tread takes one decimal place'],
    ['1,2,3', 'Enter a number, such as 4.5'],
    ['30.1', 'Tread must be 0 to 30 mm'],
  ])('refuses a tread of %s with the reason', async (keys, reason) => {
    await type(keys);
    await pause();
    expect(focusedLabel()).toBe('Inner (mm)');
    expect(alerts()).toEqual([reason]);

    await tap('Next');
    expect(page()).toContain('· 1 of 4');
  });

  it('needs a tread unless it is not accessible', async () => {
    await tap('Next');
    expect(alerts()).toEqual(['Enter the tread, or mark the tyre as not accessible']);

    await tap('Not accessible');
    expect(await firstReadingSent()).toMatchObject({ treadMm: null, tags: ['not accessible'], status: null });
    expect(words()).toContain('3 of 4 measured');
    expect(stored()).toMatchObject({ inspections: [{ worstStatus: 'ok' }], defects: [] });
  });

  it('keeps the pressure that was typed, however often the unit is switched', async () => {
    await enterTreads('8');
    await fill('Pressure (kPa)', '801');
    await tap('psi');
    expect(field('Pressure (psi)')).toHaveDisplayValue('116.2');
    await tap('kPa');
    expect(field('Pressure (kPa)')).toHaveDisplayValue('801');
    await tap('psi');

    expect(await firstReadingSent()).toMatchObject({ pressureKpa: 801 });
  });

  it.each([
    ['110', 'Is that in psi?', 'Use 110 psi', { pressureKpa: 758.423, status: 'ok' }],
    ['8,5', 'Is that in bar?', 'Use 8,5 bar', { pressureKpa: 850, status: 'ok' }],
    ['110', 'Is that in psi?', 'Keep 110 kPa', { pressureKpa: 110, status: 'fail' }],
  ])('asks of %s typed as kPa "%s", and takes "%s"', async (figure, question, answer, reading) => {
    await enterTreads('8');
    await fill('Pressure (kPa)', figure);
    await pressReturn();
    expect(headings()).toEqual([question]);

    await tap(answer);
    expect(await firstReadingSent()).toMatchObject(reading);
  });

  it.each([
    ['its lowest tread', '', 3.5],
    ['the tread that is typed', '3,2', 3.2],
  ])('is recorded as removed with %s', async (_, typed, removedTreadMm) => {
    await enterTreads('4', '3.5', '5');
    await tap('Tyre removed');
    await fill('Tread when removed (mm)', typed);

    expect(await firstReadingSent()).toMatchObject({ removed: true, removedTreadMm });
    expect(fact('Tyre removed')).toBe(`${removedTreadMm} mm`);
  });

  it('takes two photos at most', async () => {
    await tap('Take photo', 'Take photo');

    expect(words()).toContain('Photos (2 of 2)');
    expect(controls()).not.toContain('Take photo');
  });
});

it('follows the organisation’s own unit and limits', async () => {
  await changeSettings({ pressureUnit: 'psi', minTreadMm: 3, advisoryTreadMm: 5 });
  addVehicle();
  await launchAs(fleet.inspector);
  await startInspection();
  await enterTreads('2.9');

  expect(control('psi')).toBeChecked();
  expect(words()).toContain('Target 116 psi');
  expect(page()).toMatch(/A1-LO \| Fail .* below the 3\.0 mm limit/);
});

it('asks about an odometer below the last one, and takes it once confirmed', async () => {
  await addInspection(addVehicle('AB12CDE', { layoutCode: '2-2' }), { odometerKm: 120_000 });
  await launchAs(fleet.inspector);
  await openVehicle();
  await tap('Start inspection');
  await type('12,500');
  await pressReturn();
  expect(words()).toContain('You entered 12,500 km, and the previous reading was 120,000 km.');

  await tap('Correct it');
  expect(field('Odometer (km)')).toHaveDisplayValue('12,500');
  await tap('Next', 'It is right');
  await passTyres(4);
  await tap('Submit inspection');
  expect(fact('Odometer')).toBe('12,500 km');
  expect(stored().vehicles).toMatchObject([{ odometerKm: 12_500 }]);
});
